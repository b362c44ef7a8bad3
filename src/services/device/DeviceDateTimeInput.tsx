import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { formatDateTime } from '@/i18n/format';
import { getLanguage } from '@/i18n/i18n';
import { textVariants } from '@/theme/typography';
import type { DateTimeInputProps } from '../dateTimeInput';

function IosDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      locale={getLanguage()}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidDateTimeInput({ label, value, onChange }: DateTimeInputProps): ReactElement {
  const pickTime = (date: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: date,
      onValueChange: (_event, time) => onChange(time),
    });
  const pickDate = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => pickTime(date),
    });

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formatDateTime(value)}`}
      className="min-h-12 flex-1 justify-center active:opacity-60"
      onPress={pickDate}
    >
      <Text className="text-text" style={textVariants.body}>
        {formatDateTime(value)}
      </Text>
    </Pressable>
  );
}

export const DeviceDateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;
