import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { observer } from 'mobx-react-lite';
import { useController, type FieldValues } from 'react-hook-form';
import { Pressable } from 'react-native';
import { useStores } from '../../stores/useStores';
import { Field, type FieldProps } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { useSheets } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { useFieldStyles } from '../../ui/TextBox';
import { PRESSED } from '../../ui/theme';

interface Props<Form extends FieldValues> extends Omit<FieldProps<Form, string>, 'label'> {
  onChanged?: () => void;
}

export const PropertyField = observer(function PropertyField<Form extends FieldValues>({
  control,
  name,
  onChanged,
}: Props<Form>) {
  const { properties } = useStores();
  const sheets = useSheets();
  const styles = useFieldStyles();
  const controller = useController({ control, name });
  const { field, fieldState } = controller;
  const chosen = properties.find(field.value);
  const text = chosen?.name ?? 'Choose a property';

  const choose = async () => {
    const choice = await sheets.choose({
      title: 'Property',
      options: properties.options,
      current: { value: chosen?.id },
    });
    if (!choice || choice.value === chosen?.id) return;
    field.onChange(choice.value);
    onChanged?.();
  };

  return (
    <Field controller={controller} label="Property">
      <Pressable
        role="button"
        aria-label={`Property: ${text}`}
        onPress={() => void choose()}
        style={({ pressed }) => [
          styles.box,
          fieldState.invalid && styles.invalid,
          pressed && PRESSED,
        ]}
      >
        <Text color={chosen ? 'text' : 'muted'} numberOfLines={2} style={{ flex: 1 }}>
          {text}
        </Text>
        <Icon glyph={ChevronDown} />
      </Pressable>
    </Field>
  );
});
