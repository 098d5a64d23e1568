import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { IconButton } from '../../ui/Button';
import { Field, type FieldProps } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useFieldStyles } from '../../ui/TextBox';
import { MIN_TARGET, space } from '../../ui/theme';

interface Props<Form extends FieldValues> extends FieldProps<Form, string> {
  mode?: 'date' | 'time';
  /** Adds a button that empties the field. */
  optional?: boolean;
  placeholder?: string;
}

export const DateField = observer(function DateField<Form extends FieldValues>(props: Props<Form>) {
  const { control, name, label, mode = 'date', optional, placeholder = 'Choose' } = props;
  const { platform, settings, clock } = useStores();
  const box = useFieldStyles();
  const controller = useController({ control, name });
  const { field, fieldState } = controller;
  const value: string = field.value;
  const text = value ? settings.format[mode === 'date' ? 'day' : 'time'](value) : placeholder;
  const canClear = optional && value !== '';
  const choose = (chosen: string) => {
    field.onChange(chosen);
    field.onBlur();
  };

  return (
    <Field controller={controller} label={label}>
      <View>
        <platform.DatePicker
          mode={mode}
          label={label}
          value={value}
          valueText={text}
          startAt={mode === 'date' ? clock.today : '12:00'}
          onChange={choose}
        >
          <View
            style={[box.box, fieldState.invalid && box.invalid, canClear && styles.beforeClear]}
          >
            <Text color={value ? 'text' : 'muted'} style={styles.value}>
              {text}
            </Text>
            {!canClear && <Icon glyph={mode === 'date' ? Calendar : Clock} />}
          </View>
        </platform.DatePicker>
        {canClear && (
          <View style={styles.clear}>
            <IconButton
              label={`Clear ${label.toLowerCase()}`}
              icon={X}
              color="muted"
              onPress={() => choose('')}
            />
          </View>
        )}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  value: { flex: 1 },
  beforeClear: { paddingRight: MIN_TARGET - space.sm },
  clear: { position: 'absolute', top: 2, right: 0 },
});
