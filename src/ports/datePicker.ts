import type { ComponentType, ReactNode } from 'react';

export interface DatePickerProps {
  /** `date` values are `YYYY-MM-DD`, and `time` values are `HH:mm`. */
  mode: 'date' | 'time';
  /** The field's accessible name. */
  label: string;
  /** Empty when nothing is chosen. */
  value: string;
  /** The value as the field shows it, for screen readers. */
  valueText: string;
  /** Where the picker opens when `value` is empty. */
  startAt: string;
  onChange: (value: string) => void;
  /** The field's face. Pressing it opens the picker. */
  children: ReactNode;
}

export type DatePicker = ComponentType<DatePickerProps>;
