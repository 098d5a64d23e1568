import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deletePhoto, updatePhoto } from '../../actions/photos';
import { findRecord } from '../../db/records';
import { PHOTO_TAGS, PHOTO_TIME_LABELS, type Photo } from '../../domain/photo';
import type { LogRecord } from '../../domain/records';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useSheets } from '../../ui/sheets/useSheets';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { useStackNavigation, type ScreenProps } from '../navigation/routes';
import { useAction } from '../shared/useAction';
import { PhotoPager } from './PhotoPager';
import { usePhotoSheet } from './usePhotoSheet';

interface Props {
  record: LogRecord;
  firstPhotoId: string;
}

const Viewer = observer(function Viewer({ record, firstPhotoId }: Props) {
  const { context, platform, settings } = useStores();
  const navigation = useStackNavigation();
  const sheets = useSheets();
  const showPhotoSheet = usePhotoSheet(record.type);
  const { photos } = record;
  const [wanted, setWanted] = useState(
    Math.max(
      0,
      photos.findIndex(({ id }) => id === firstPhotoId),
    ),
  );
  const index = Math.min(wanted, photos.length - 1);
  const shown = photos[index];

  const edit = useAction('Not saved', async (photo: Photo) => {
    const result = await showPhotoSheet(photo);
    if (typeof result === 'object') await updatePhoto(context, record.id, result);
  });
  const remove = useAction('Not deleted', async (photo: Photo) => {
    if (!(await sheets.confirmDelete('this photo', 'This cannot be undone.'))) return;
    await deletePhoto(context, record.id, photo.id);
    platform.toasts.show('Photo deleted', 'done');
    if (photos.length === 1) navigation.goBack();
  });
  if (!shown) return null;

  const step = (by: number) => setWanted((index + by + photos.length) % photos.length);
  const hasOthers = photos.length > 1;
  return (
    <>
      <View style={styles.bar}>
        <IconButton label="Close" icon={X} color="text" onPress={() => navigation.goBack()} />
        <Text role="heading" variant="strong" style={styles.middle}>
          Photo {index + 1} of {photos.length}
        </Text>
        <IconButton
          label="Edit tag and caption"
          icon={Pencil}
          color="text"
          onPress={() => edit.run(shown)}
        />
        <IconButton
          label="Delete photo"
          icon={Trash}
          color="danger"
          onPress={() => remove.run(shown)}
        />
      </View>
      <PhotoPager photos={photos} index={index} onSwipe={setWanted} />
      <View style={styles.bar}>
        {hasOthers && (
          <IconButton
            label="Previous photo"
            icon={ChevronLeft}
            color="text"
            onPress={() => step(-1)}
          />
        )}
        <Stack gap="xs" style={[styles.middle, styles.caption]}>
          <Badge tone="good" text={PHOTO_TAGS[shown.tag]} />
          {shown.caption && <Text centered>{shown.caption}</Text>}
          <Hint centered>
            {PHOTO_TIME_LABELS[shown.source]} {settings.format.moment(shown.takenAt)}
          </Hint>
        </Stack>
        {hasOthers && (
          <IconButton label="Next photo" icon={ChevronRight} color="text" onPress={() => step(1)} />
        )}
      </View>
    </>
  );
});

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { recordId, photoId } = route.params;
  const record = useLiveQuery(db => findRecord(db, recordId), [recordId]);
  return (
    <ThemeProvider scheme="dark">
      <Screen scrolls={false}>{record && <Viewer record={record} firstPhotoId={photoId} />}</Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  middle: { flex: 1 },
  // Tall enough for a line of caption, so that the photo keeps its size from page to page.
  caption: { minHeight: 96, alignItems: 'center', justifyContent: 'center' },
});
