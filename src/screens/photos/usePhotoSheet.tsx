import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { PHOTO_TAGS, type Photo } from '../../domain/photo';
import { KINDS, type RecordType } from '../../domain/records';
import { photoLabelSchema } from '../../domain/records/base';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { TextField } from '../../ui/form/TextField';
import { Stack } from '../../ui/layout';
import { SheetBody } from '../../ui/sheets/SheetBody';
import { useSheets } from '../../ui/sheets/useSheets';
import { useSchemaForm } from '../shared/useSchemaForm';
import { PhotoImage } from './PhotoImage';

type Result = Photo | 'removed';

interface Props {
  type: RecordType;
  photo: Photo;
  removable: boolean;
  onDone: (result: Result) => void;
}

function PhotoForm({ type, photo, removable, onDone }: Props) {
  const { form, submit } = useSchemaForm({
    schema: photoLabelSchema,
    initial: { tag: photo.tag, caption: photo.caption ?? '' },
    save: async ({ tag, caption }) =>
      void onDone({ ...photo, tag, caption: caption.trim() || null }),
  });
  const tags = Object.fromEntries(KINDS[type].photoTags.map(tag => [tag, PHOTO_TAGS[tag]]));
  return (
    <SheetBody>
      <PhotoImage photo={photo} copy="full" style={styles.preview} />
      <ChoiceField control={form.control} name="tag" label="Tag" options={tags} />
      <TextField control={form.control} name="caption" label="Caption" onSubmitEditing={submit} />
      <Stack gap="xs">
        <Button label="Done" onPress={submit} />
        {removable && (
          <Button
            label="Remove photo"
            icon={Trash}
            variant="plain"
            onPress={() => onDone('removed')}
          />
        )}
      </Stack>
    </SheetBody>
  );
}

/** Lets the user tag and caption a photo. Storing the result is up to the caller. */
export function usePhotoSheet(type: RecordType) {
  const sheets = useSheets();
  return (photo: Photo, { removable = false } = {}) =>
    sheets.show<Result>('Photo', close => (
      <PhotoForm {...{ type, photo, removable }} onDone={close} />
    ));
}

const styles = StyleSheet.create({ preview: { height: 160 } });
