import { useFormContext } from 'react-hook-form';
import type { TreatmentForm } from '../../../domain/records/treatment';
import { MoreDetails } from '../../../ui/form/MoreDetails';
import { TextField } from '../../../ui/form/TextField';
import { PhotosField } from '../../photos/PhotosField';
import { DateField } from '../../shared/DateField';
import { CostField } from '../fields/CostField';
import { IntervalField } from '../fields/IntervalField';
import { NameField } from '../fields/NameField';
import { PestField } from '../fields/PestField';
import { ProductsField } from '../fields/ProductsField';
import { RoomsField } from '../fields/RoomsField';

export function TreatmentFields() {
  const { control } = useFormContext<TreatmentForm>();
  return (
    <>
      <RoomsField />
      <PestField />
      <DateField control={control} name="date" label="Date" />
      <IntervalField />
      <ProductsField />
      <CostField />
      <PhotosField type="treatment" />
      <MoreDetails control={control} names={['technician', 'company', 'licenseNo', 'notes']}>
        <NameField name="technician" label="Technician" />
        <NameField name="company" label="Company" />
        <TextField control={control} name="licenseNo" label="Applicator license number" verbatim />
        <TextField control={control} name="notes" label="Notes" multiline />
      </MoreDetails>
    </>
  );
}
