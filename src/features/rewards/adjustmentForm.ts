import { object, string } from 'yup';
import { limits } from '@/api/generated/limits';
import { requiredText } from '@/components/form/validators';
import { i18n } from '@/i18n/i18n';

export const DIRECTIONS = ['add', 'deduct'] as const;

export interface AdjustmentValues {
  handle: string;
  direction: (typeof DIRECTIONS)[number];
  amount: string;
  reason: string;
}

export const initialValues: AdjustmentValues = {
  handle: '',
  direction: 'add',
  amount: '',
  reason: '',
};

const MAX_HANDLE_INPUT_LENGTH = 40;

/** Accepts thousands separators in either language. NaN for anything but a whole number. */
function parseAmount(text: string): number {
  return /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

export function getDelta({ direction, amount }: AdjustmentValues): number {
  return direction === 'add' ? parseAmount(amount) : -parseAmount(amount);
}

export const adjustmentSchema = object({
  handle: requiredText(MAX_HANDLE_INPUT_LENGTH),
  amount: string().test(
    'amount',
    () => i18n.t('rewards:adjustment.invalidAmount', { max: limits.WalletAdjustmentInput.delta }),
    (text = '') => parseAmount(text) >= 1 && parseAmount(text) <= limits.WalletAdjustmentInput.delta
  ),
  reason: requiredText(limits.WalletAdjustmentInput.reason),
});
