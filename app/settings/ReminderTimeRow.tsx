import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { ListRow } from '@/components/ui';
import { formatReminderTime, parseReminderTime } from '@/domain/notifications/planReminders';
import { useTheme } from '@/hooks/useTheme';

import type { ReminderTimeRowProps } from './ReminderTimeRow.types';

/** iOS shows its compact picker in the row. Android opens its clock dialog when the row is pressed. */
export function ReminderTimeRow({ title, value, onChange }: ReminderTimeRowProps) {
  const { scheme } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { hour, minute } = parseReminderTime(value);

  const picker = (
    <DateTimePicker
      testID="reminder-time"
      mode="time"
      accessibilityLabel={title}
      themeVariant={scheme}
      // Only the time of day is used. The date is fixed, so that the value is the same on every render.
      value={new Date(2020, 0, 1, hour, minute)}
      onDismiss={() => setIsDialogOpen(false)}
      onValueChange={(_event, date) => {
        setIsDialogOpen(false);
        onChange(formatReminderTime(date.getHours(), date.getMinutes()));
      }}
    />
  );

  if (Platform.OS === 'ios') return <ListRow icon="time-outline" title={title} trailing={picker} />;
  return (
    <>
      <ListRow icon="time-outline" title={title} value={value} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && picker}
    </>
  );
}
