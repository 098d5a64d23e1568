import { useController, type FieldValues } from 'react-hook-form';
import { ChipChoice } from '../ChipChoice';
import { Field, type FieldProps } from './Field';

interface Props<Form extends FieldValues> extends FieldProps<Form, string> {
  options: Record<string, string>;
  /** Lets a second tap take the choice back. */
  optional?: boolean;
}

export function ChoiceField<Form extends FieldValues>(props: Props<Form>) {
  const { control, name, label, options, optional } = props;
  const controller = useController({ control, name });
  const { value, onChange } = controller.field;
  return (
    <Field controller={controller} label={label}>
      <ChipChoice<string>
        label={label}
        options={options}
        value={value}
        onChange={key => onChange(optional && key === value ? '' : key)}
      />
    </Field>
  );
}
