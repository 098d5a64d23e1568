import { useFormContext, useWatch } from 'react-hook-form';
import {
  CONTRACT_KINDS,
  CONTRACT_REMEDIES,
  YES_OR_NO,
  type ContractForm,
} from '../../../domain/records/contract';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { MoreDetails } from '../../../ui/form/MoreDetails';
import { TextField } from '../../../ui/form/TextField';
import { Columns, Stack } from '../../../ui/layout';
import { Hint } from '../../../ui/Text';
import { PhotosField } from '../../photos/PhotosField';
import { DateField } from '../../shared/DateField';
import { CostField } from '../fields/CostField';
import { NameField } from '../fields/NameField';
import { PestField } from '../fields/PestField';

export function ContractFields() {
  const { control } = useFormContext<ContractForm>();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <NameField name="company" label="Company" />
      <ChoiceField control={control} name="kind" label="Contract type" options={CONTRACT_KINDS} />
      <Stack>
        <Columns minWidth={164}>
          <DateField
            control={control}
            name="startDate"
            label="Start date"
            optional
            placeholder="Optional"
          />
          <DateField control={control} name="expiryDate" label="Expiry date" />
        </Columns>
        <Hint>You will be alerted 60, 30 and 7 days before it expires.</Hint>
      </Stack>
      {kind !== 'termiteBond' && <PestField label="Pest covered" optional />}
      <CostField />
      <TextField control={control} name="coverage" label="Coverage notes" multiline />
      <PhotosField type="contract" label="Photo of the document" />
      <MoreDetails control={control} names={['contractNo', 'phone', 'remedy', 'transferable']}>
        <TextField control={control} name="contractNo" label="Contract number" verbatim />
        <TextField control={control} name="phone" label="Company phone" inputMode="tel" />
        <ChoiceField
          control={control}
          name="remedy"
          label="Covers"
          options={CONTRACT_REMEDIES}
          optional
        />
        <ChoiceField
          control={control}
          name="transferable"
          label="Transferable"
          options={YES_OR_NO}
          optional
        />
      </MoreDetails>
    </>
  );
}
