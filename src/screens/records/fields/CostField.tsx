import { useFormContext } from 'react-hook-form';
import type { CostForm } from '../../../domain/records/sharedFields';
import { TextField } from '../../../ui/form/TextField';

export function CostField() {
  const { control, getValues } = useFormContext<CostForm>();
  return (
    <TextField
      control={control}
      name="cost"
      label="Cost"
      inputMode="decimal"
      suffix={getValues('currency')}
    />
  );
}
