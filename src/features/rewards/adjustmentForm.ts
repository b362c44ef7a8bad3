import { object } from 'yup';
import { limits } from '@/api/generated/limits';
import {
  parseInteger,
  createIntegerSchema,
  createRequiredTextSchema,
} from '@/components/form/validators';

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

export function getDelta({ direction, amount }: AdjustmentValues): number {
  return direction === 'add' ? parseInteger(amount) : -parseInteger(amount);
}

export const adjustmentSchema = object({
  handle: createRequiredTextSchema(MAX_HANDLE_INPUT_LENGTH),
  amount: createIntegerSchema(1, limits.WalletAdjustmentInput.delta),
  reason: createRequiredTextSchema(limits.WalletAdjustmentInput.reason),
});
