import { isValidPhoneNumber } from 'libphonenumber-js/max';
import { string, type StringSchema } from 'yup';
import { i18n } from '@/i18n/i18n';

// Messages are functions, so that they follow the current language.

/** Counts as the server does: trimmed, in NFC, by code point. */
export function countCharacters(text: string): number {
  return [...text.trim().normalize('NFC')].length;
}

export function createOptionalTextSchema(maxLength: number): StringSchema {
  return string().test(
    'maxLength',
    () => i18n.t('validation.tooLong', { count: maxLength }),
    (text = '') => countCharacters(text) <= maxLength
  );
}

export function createRequiredTextSchema(maxLength: number): StringSchema {
  return createOptionalTextSchema(maxLength)
    .trim()
    .required(() => i18n.t('validation.required'));
}

export function createPhoneSchema(): StringSchema {
  return string().test(
    'phone',
    () => i18n.t('validation.phone'),
    (text = '') => isValidPhoneNumber(text, 'VN')
  );
}

/** Accepts thousands separators in either language. NaN for anything but a whole number. */
export function parseInteger(text: string): number {
  return /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

export function createIntegerSchema(min: number, max: number): StringSchema {
  return string().test(
    'integer',
    () => i18n.t('validation.integer', { min, max }),
    (text = '') => parseInteger(text) >= min && parseInteger(text) <= max
  );
}
