export interface ReminderTimeRowProps {
  title: string;
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
}
