import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { type AnyObjectSchema, date, object } from 'yup';
import { limits } from '@/api/generated/limits';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { createRequiredTextSchema } from '@/components/form/validators';
import { createPhotoSchema } from '@/features/photos/createPhotoSchema';
import { i18n } from '@/i18n/i18n';

const DEFAULT_DURATION_DAYS = 7;

interface GiveawayFormValues {
  imageUri: string;
  title: string;
  prize: string;
  rulesMd: string;
  endsAt: Date;
}

const descriptionSchema = object({
  imageUri: createPhotoSchema(),
  title: createRequiredTextSchema(limits.GiveawayInput.title),
  rulesMd: createRequiredTextSchema(limits.GiveawayInput.rulesMd),
});

const fullSchema = descriptionSchema.shape({
  prize: createRequiredTextSchema(limits.GiveawayInput.prize),
  endsAt: date().test(
    'future',
    () => i18n.t('giveaways:errors.draw_time_in_past'),
    endsAt => endsAt !== undefined && endsAt.getTime() > getServerTime()
  ),
});

/** The first ticket fixes the prize and the deadline, so the form no longer has those fields. */
export function getGiveawaySchema(hasTickets: boolean): AnyObjectSchema {
  return hasTickets ? descriptionSchema : fullSchema;
}

export function getInitialGiveawayValues(
  giveaway: Schemas['GiveawayDetail'] | undefined
): GiveawayFormValues {
  if (!giveaway) {
    const endsAt = startOfHour(addDays(getServerTime(), DEFAULT_DURATION_DAYS));
    return { imageUri: '', title: '', prize: '', rulesMd: '', endsAt };
  }
  const { image, title, prize, rulesMd, endsAt } = giveaway;
  return { imageUri: image.url, title, prize, rulesMd, endsAt: new Date(endsAt) };
}
