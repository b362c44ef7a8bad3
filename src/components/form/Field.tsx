import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert">
      {message}
    </Text>
  );
}

/** The label and error around any input. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" color="textMuted" className="shrink">
          {label}
        </Text>
        <Text variant="caption" color="textMuted" className="shrink text-right">
          {hint}
        </Text>
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
