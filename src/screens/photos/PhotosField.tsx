import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useContext, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { pickPhotos, type PhotosPicked } from '../../actions/photos';
import { MAX_PHOTOS_PER_RECORD, type Photo, type PhotoSource } from '../../domain/photo';
import { KINDS, type RecordType } from '../../domain/records';
import type { FormBase } from '../../domain/records/base';
import { counted, joined } from '../../domain/text';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { WhileAddingPhotosContext } from '../records/form/useDraft';
import { useAction } from '../shared/useAction';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoSheet } from './usePhotoSheet';

function problemOf(outcome: PhotosPicked, source: PhotoSource): string {
  const thing = source === 'camera' ? 'camera' : 'photo library';
  switch (outcome.status) {
    case 'cancelled':
      return '';
    case 'denied':
      return `This app is not allowed to use the ${thing}. You can allow it in the system settings, or save without a photo.`;
    case 'unavailable':
      return `The ${thing} is not available on this device.`;
    case 'picked':
      return joined(
        [
          outcome.unreadable > 0 &&
            `${counted(outcome.unreadable, 'file')} could not be read as an image. Try another one.`,
          outcome.overLimit > 0 &&
            `A record holds ${MAX_PHOTOS_PER_RECORD} photos, so ${outcome.overLimit} could not be added.`,
        ],
        ' ',
      );
  }
}

export function PhotosField({ type, label = 'Photos' }: { type: RecordType; label?: string }) {
  const { context } = useStores();
  const { getValues } = useFormContext<FormBase>();
  const controller = useController<FormBase, 'photos'>({ name: 'photos' });
  const { value: photos, onChange } = controller.field;
  const whileAddingPhotos = useContext(WhileAddingPhotosContext);
  const showPhotoSheet = usePhotoSheet(type);
  const [lastSource, setLastSource] = useState<PhotoSource>();
  const [lastPick, setLastPick] = useState<PhotosPicked>();
  const problem = lastPick && lastSource && problemOf(lastPick, lastSource);
  const openSettings = useAction('Settings did not open', () => context.device.openAppSettings());
  const limit = MAX_PHOTOS_PER_RECORD - photos.length;

  const add = useAction('Photo not added', (source: PhotoSource) =>
    whileAddingPhotos(async () => {
      setLastSource(source);
      setLastPick(undefined);
      const outcome = await pickPhotos(context, { source, limit, tag: KINDS[type].photoTags[0] });
      if (outcome.status === 'picked') onChange([...getValues('photos'), ...outcome.photos]);
      setLastPick(outcome);
    }),
  );
  const adds = (source: PhotoSource) => ({
    busy: add.busy && lastSource === source,
    onPress: () => add.run(source),
  });

  const edit = async (photo: Photo) => {
    const result = await showPhotoSheet(photo, { removable: true });
    if (!result) return;
    const replacement = result === 'removed' ? [] : result;
    onChange(getValues('photos').flatMap(other => (other.id === photo.id ? replacement : other)));
  };

  return (
    <Field
      controller={controller}
      label={label}
      hint={`${photos.length} of ${MAX_PHOTOS_PER_RECORD}`}
    >
      <PhotoGrid photos={photos} columns={3} onPress={photo => void edit(photo)} />
      {photos.length > 0 && <Hint>Tap a photo to tag it or add a caption.</Hint>}
      {limit > 0 && (
        <Columns>
          <Button label="Camera" icon={Camera} variant="secondary" {...adds('camera')} />
          <Button label="Gallery" icon={Images} variant="secondary" {...adds('gallery')} />
        </Columns>
      )}
      {problem ? (
        <Banner
          tone="warning"
          icon={ImageOff}
          message={problem}
          action={
            lastPick.status === 'denied'
              ? { label: 'Open system settings', onPress: openSettings.run }
              : undefined
          }
        />
      ) : null}
    </Field>
  );
}
