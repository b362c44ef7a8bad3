import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { DateTimeInputProps } from '@/services/dateTimeInput';
import { textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export function BrowserDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={event => event.target.value && onChange(new Date(event.target.value))}
      style={{
        flex: 1,
        minWidth: 0,
        outline: 'none',
        background: 'none',
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: textVariants.body.fontFamily,
        fontSize: 15,
      }}
    />
  );
}
