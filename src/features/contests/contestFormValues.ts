import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { date, object, ref } from 'yup';
import { limits } from '@/api/generated/limits';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { createRequiredTextSchema } from '@/components/form/validators';
import { createPhotoSchema } from '@/features/photos/createPhotoSchema';
import { i18n } from '@/i18n/i18n';

const DEFAULT_DURATION_DAYS = 14;
const MAX_PRIZE_COUNT = limits.ResultsInput.entryIds;

interface ContestFormValues {
  coverUri: string;
  title: string;
  prizes: string;
  rulesMd: string;
  startsAt: Date;
  endsAt: Date;
}

export const contestSchema = object({
  coverUri: createPhotoSchema(),
  title: createRequiredTextSchema(limits.ContestInput.title),
  prizes: createRequiredTextSchema(limits.ContestInput.prizes).test(
    'prizeCount',
    () => i18n.t('contests:form.tooManyPrizes', { max: MAX_PRIZE_COUNT }),
    (prizes = '') => prizes.split('\n').filter(line => line.trim()).length <= MAX_PRIZE_COUNT
  ),
  rulesMd: createRequiredTextSchema(limits.ContestInput.rulesMd),
  endsAt: date().min(ref('startsAt'), () => i18n.t('errors.invalid_deadline')),
});

export function getInitialContestValues(
  contest: Schemas['ContestDetail'] | undefined
): ContestFormValues {
  if (!contest) {
    const startsAt = startOfHour(addDays(getServerTime(), 1));
    return {
      coverUri: '',
      title: '',
      prizes: '',
      rulesMd: '',
      startsAt,
      endsAt: addDays(startsAt, DEFAULT_DURATION_DAYS),
    };
  }
  return {
    coverUri: contest.cover.url,
    title: contest.title,
    prizes: contest.prizes.join('\n'),
    rulesMd: contest.rulesMd,
    startsAt: new Date(contest.startsAt),
    endsAt: new Date(contest.endsAt),
  };
}
