import { array, object } from 'yup';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { createRequiredTextSchema } from '@/components/form/validators';
import { i18n } from '@/i18n/i18n';

export const MAX_SETUP_COUNT = 5;

export interface DraftPhoto {
  id: string;
  /** A file on the device, or the thumbnail of a saved photo. */
  previewUri: string;
  /** Set for a photo that the setup already has. */
  savedUrl?: string;
}

export interface SetupFormValues {
  title: string;
  photos: DraftPhoto[];
  gearItems: Schemas['GearItem'][];
}

/** What the gear editor returns. An `index` equal to the list's length appends. */
export type GearChange = {
  index: number;
  item: Schemas['GearItem'];
};

export const setupSchema = object({
  title: createRequiredTextSchema(limits.SetupInput.title),
  photos: array().min(1, () => i18n.t('photos:required')),
});

export function getInitialSetupValues(setup: Schemas['SetupDetail'] | undefined): SetupFormValues {
  const { title = '', photos = [], gearItems = [] } = setup ?? {};
  return {
    title,
    photos: photos.map(({ url, thumbnailUrl }) => ({
      id: url,
      previewUri: thumbnailUrl,
      savedUrl: url,
    })),
    gearItems,
  };
}
