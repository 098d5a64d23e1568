import { useFormContext } from 'react-hook-form';
import { FINDINGS, type InspectionForm } from '../../../domain/records/inspection';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { MoreDetails } from '../../../ui/form/MoreDetails';
import { TextField } from '../../../ui/form/TextField';
import { PhotosField } from '../../photos/PhotosField';
import { DateField } from '../../shared/DateField';
import { CostField } from '../fields/CostField';
import { IntervalField } from '../fields/IntervalField';
import { NameField } from '../fields/NameField';
import { PestField } from '../fields/PestField';
import { RoomsField } from '../fields/RoomsField';

export function InspectionFields() {
  const { control } = useFormContext<InspectionForm>();
  return (
    <>
      <RoomsField />
      <PestField />
      <ChoiceField control={control} name="finding" label="Finding" options={FINDINGS} />
      <DateField control={control} name="date" label="Date" />
      <IntervalField />
      <NameField name="company" label="Company" />
      <NameField name="inspector" label="Inspector" />
      <CostField />
      <PhotosField type="inspection" />
      <MoreDetails control={control} names={['stationsChecked', 'stationsActive', 'damageNotes']}>
        <TextField
          control={control}
          name="stationsChecked"
          label="Bait stations checked"
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="stationsActive"
          label="Stations with activity"
          inputMode="numeric"
        />
        <TextField control={control} name="damageNotes" label="Damage and repair notes" multiline />
      </MoreDetails>
    </>
  );
}
