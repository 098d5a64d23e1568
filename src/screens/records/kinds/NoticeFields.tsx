import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { NOTICE_METHODS, type NoticeForm } from '../../../domain/records/notice';
import { Card } from '../../../ui/Card';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { MoreDetails } from '../../../ui/form/MoreDetails';
import { TextField } from '../../../ui/form/TextField';
import { PhotosField } from '../../photos/PhotosField';
import { DateField } from '../../shared/DateField';
import { NameField } from '../fields/NameField';
import { PestField } from '../fields/PestField';
import { RoomsField } from '../fields/RoomsField';

export function NoticeFields() {
  const { control, getValues } = useFormContext<NoticeForm>();
  // Whoever opens an answered notice has most likely come for the reply.
  const [leadsWithReply] = useState(getValues('replyDate') !== '');
  const reply = (
    <Card>
      <TextField control={control} name="reply" label="Reply" multiline />
      <DateField
        control={control}
        name="replyDate"
        label="Reply date"
        optional
        placeholder="No reply yet"
      />
    </Card>
  );
  return (
    <>
      {leadsWithReply && reply}
      <NameField name="recipient" label="Who was told" />
      <ChoiceField control={control} name="method" label="How" options={NOTICE_METHODS} />
      <DateField control={control} name="date" label="Date" />
      <TextField control={control} name="message" label="What was said" multiline />
      <PhotosField type="notice" label="Photo or screenshot as proof" />
      {!leadsWithReply && reply}
      <MoreDetails control={control} names={['roomIds', 'pestType']}>
        <RoomsField />
        <PestField optional />
      </MoreDetails>
    </>
  );
}
