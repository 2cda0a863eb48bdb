import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getClubDate } from '@yawstring/format';
import { Platform } from 'react-native';
import { usePalette } from '../../theme/theme.ts';
import { Button } from '../basics/Button.tsx';
import type { DatePickerProps } from './DateField.tsx';

export default function PhoneDatePicker({ label, value, today, onChange }: DatePickerProps) {
  const palette = usePalette();
  // The picker works in UTC, so that the phone's own time zone cannot move the date.
  const pickerProps = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: new Date(`${value || today}T12:00Z`),
    onValueChange: (_: unknown, date: Date) => onChange(getClubDate(date.getTime(), 'UTC')),
  } as const;
  if (Platform.OS === 'ios' && value)
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={palette.go}
        accessibilityLabel={label}
      />
    );
  return (
    <Button
      icon="calendar"
      label="Choose"
      spoken={`Choose ${label}`}
      onPress={() =>
        Platform.OS === 'ios' ? onChange(today) : DateTimePickerAndroid.open(pickerProps)
      }
    />
  );
}
