import { View } from 'react-native';
import type { DatePickerProps } from '../../../src/ports/datePicker';

export function BrowserDatePicker({ mode, label, value, onChange, children }: DatePickerProps) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        className="date-input"
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
      />
    </View>
  );
}
