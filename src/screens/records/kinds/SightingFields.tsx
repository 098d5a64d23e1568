import { useFormContext, useWatch } from 'react-hook-form';
import { TEXT_LIMITS } from '../../../domain/fields';
import { SIGHTING_EVIDENCE, type SightingForm } from '../../../domain/records/sighting';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { MoreDetails } from '../../../ui/form/MoreDetails';
import { TextField } from '../../../ui/form/TextField';
import { Columns } from '../../../ui/layout';
import { PhotosField } from '../../photos/PhotosField';
import { DateField } from '../../shared/DateField';
import { PestField } from '../fields/PestField';
import { RoomsField } from '../fields/RoomsField';

function NoteField() {
  const { control } = useFormContext<SightingForm>();
  const used = [...useWatch({ control, name: 'note' })].length;
  const hint = `${used} of ${TEXT_LIMITS.shortNote}`;
  return <TextField control={control} name="note" label="Note" hint={hint} multiline />;
}

export function SightingFields() {
  const { control } = useFormContext<SightingForm>();
  return (
    <>
      <RoomsField single />
      <PestField />
      <PhotosField type="sighting" />
      <NoteField />
      <Columns minWidth={164}>
        <DateField control={control} name="seenAt.date" label="Date" />
        <DateField
          control={control}
          name="seenAt.time"
          label="Time"
          mode="time"
          optional
          placeholder="Unknown"
        />
      </Columns>
      <MoreDetails control={control} names={['evidence', 'count']}>
        <ChoiceField
          control={control}
          name="evidence"
          label="What was seen"
          options={SIGHTING_EVIDENCE}
          optional
        />
        <TextField control={control} name="count" label="How many" inputMode="numeric" />
      </MoreDetails>
    </>
  );
}
