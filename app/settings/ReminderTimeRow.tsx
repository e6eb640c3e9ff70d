import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { ListRow } from '@/components/ui';
import { formatReminderTime, parseReminderTime } from '@/domain/notifications/planReminders';
import { useTheme } from '@/hooks/useTheme';

import type { ReminderTimeRowProps } from './ReminderTimeRow.types';

/** iOS shows its compact picker in the row. Android opens its clock dialog when the row is pressed. */
export function ReminderTimeRow({ title, value, onChange }: ReminderTimeRowProps) {
  const { scheme } = useTheme();
  const { hour, minute } = parseReminderTime(value);
  const pickerOptions = {
    mode: 'time' as const,
    // Only the time of day is used. The date is fixed, so that the value is the same on every render.
    value: new Date(2020, 0, 1, hour, minute),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatReminderTime(date.getHours(), date.getMinutes())),
  };

  if (Platform.OS === 'android') {
    // The component would open its dialog again at every render, which resets the time being picked.
    const openDialog = () => DateTimePickerAndroid.open(pickerOptions);
    return <ListRow icon="time-outline" title={title} value={value} onPress={openDialog} />;
  }
  const picker = <DateTimePicker accessibilityLabel={title} themeVariant={scheme} {...pickerOptions} />;
  return <ListRow icon="time-outline" title={title} trailing={picker} />;
}
