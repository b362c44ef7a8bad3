import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export type DateTimeInput = ComponentType<DateTimeInputProps>;
