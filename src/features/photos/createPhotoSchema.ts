import { string, type StringSchema } from 'yup';
import { i18n } from '@/i18n/i18n';

/** The validator of a `PhotoField`. */
export function createPhotoSchema(): StringSchema {
  return string().required(() => i18n.t('photos:required'));
}
