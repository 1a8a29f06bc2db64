export interface TimePickerProps {
  label: string;
  /** Hours and minutes, joined by a colon. In a browser, either part is as typed. */
  value: string;
  onChange: (value: string) => void;
}
