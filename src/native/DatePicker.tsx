import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { dayOf, timeOf } from '../domain/clock';
import type { DatePickerProps } from '../ports/datePicker';
import { Button } from '../ui/Button';
import { SheetBody } from '../ui/sheets/SheetBody';
import { useSheets } from '../ui/sheets/useSheets';
import { PRESSED, useScheme } from '../ui/theme';

type Mode = DatePickerProps['mode'];

// Native pickers deal in instants. Shown in UTC, an instant reads as the same day and time on every
// phone, whatever its zone and its daylight saving.
const TIME_ZONE = 'UTC';

function toInstant(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toValue(mode: Mode, instant: Date): string {
  return (mode === 'date' ? dayOf : timeOf)(instant.toISOString());
}

interface WheelsProps {
  mode: Mode;
  start: Date;
  onDone: (instant: Date) => void;
}

/** The wheels report only changes, so it takes a button to choose the value that they opened at. */
function Wheels({ mode, start, onDone }: WheelsProps) {
  const [instant, setInstant] = useState(start);
  return (
    <SheetBody>
      <DateTimePicker
        mode={mode}
        display="spinner"
        timeZoneName={TIME_ZONE}
        themeVariant={useScheme()}
        value={instant}
        onValueChange={(_, chosen) => setInstant(chosen)}
        style={styles.wheels}
      />
      <Button label="Done" onPress={() => onDone(instant)} />
    </SheetBody>
  );
}

/** Android's own dialog, or on iOS its wheels in a sheet. */
export function DatePicker(props: DatePickerProps) {
  const { mode, label, value, valueText, startAt, onChange, children } = props;
  const sheets = useSheets();

  function open() {
    const start = toInstant(mode, value || startAt);
    const choose = (instant?: Date) => instant && onChange(toValue(mode, instant));
    if (Platform.OS === 'ios') {
      void sheets
        .show<Date>(label, close => <Wheels mode={mode} start={start} onDone={close} />)
        .then(choose);
    } else {
      Keyboard.dismiss();
      DateTimePickerAndroid.open({
        mode,
        timeZoneName: TIME_ZONE,
        value: start,
        onValueChange: (_, instant) => choose(instant),
      });
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      onPress={open}
      style={({ pressed }) => pressed && PRESSED}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The wheels are 330 points wide. Centered, a narrower phone cuts off only their blank edges.
  wheels: { alignSelf: 'center' },
});
