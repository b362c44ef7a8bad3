import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { formatWithMask, type Mask } from 'react-native-mask-input';

const NATIONAL_LENGTH = 10;

const createDigits = (count: number): RegExp[] => Array<RegExp>(count).fill(/\d/);

// Both masks have room for the 15 digits of E.164, so that none is dropped.
const nationalMask: Mask = [...createDigits(4), ' ', ...createDigits(3), ' ', ...createDigits(8)];
const internationalMask: Mask = ['+', ...createDigits(15)];

/** Shows a typed, pasted or stored number as `0912 345 678`. A foreign one keeps its prefix. */
export function formatPhone(input: string): string {
  const compact = input.replace(/[^\d+]/g, '');
  // Shorter input may be incomplete: 849123456 is both a number and the start of 84912345678.
  const phoneNumber =
    compact.length > NATIONAL_LENGTH ? parsePhoneNumberFromString(compact, 'VN') : undefined;
  const text =
    phoneNumber?.country === 'VN' && phoneNumber.isValid()
      ? `0${phoneNumber.nationalNumber}`
      : compact;
  return formatWithMask({ text, mask: text.startsWith('+') ? internationalMask : nationalMask })
    .masked;
}
