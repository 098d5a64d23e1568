import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { SheetBody } from '../../ui/sheets/SheetBody';
import { useSchemaForm } from './useSchemaForm';

type Props = Parameters<typeof useSchemaForm<{ name: string }>>[0] & {
  label: string;
  submitLabel: string;
};

/** A sheet's form that asks for one name. */
export function NameForm({ label, submitLabel, ...options }: Props) {
  const { form, submit } = useSchemaForm(options);
  return (
    <SheetBody>
      <TextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} onPress={submit} />
    </SheetBody>
  );
}
