import { string, type StringSchema } from 'yup';
import { i18n } from '@/i18n/i18n';

/** Accepts digits only: `1.000` is one thousand in Vietnamese and one in English. */
export function requiredInteger(min: number, max: number): StringSchema {
  return string().test(
    'integer',
    () => i18n.t('gifts:form.invalidInteger', { min, max }),
    (text = '') => /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max
  );
}
