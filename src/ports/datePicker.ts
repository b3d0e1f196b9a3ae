/** The system's compact date control. Days are `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  day: string;
  onChange(day: string): void;
}
