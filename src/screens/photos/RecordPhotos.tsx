import { pairBeforeAndAfter, type Photo } from '../../domain/photo';
import type { LogRecord } from '../../domain/records';
import { Section } from '../../ui/Card';
import { useStackNavigation } from '../navigation/routes';
import { PhotoGrid } from './PhotoGrid';

export function RecordPhotos({ record }: { record: LogRecord }) {
  const navigation = useStackNavigation();
  const { paired, others } = pairBeforeAndAfter(record.photos);
  const open = (photo: Photo) =>
    navigation.navigate('PhotoViewer', { recordId: record.id, photoId: photo.id });
  return (
    <>
      {paired.length > 0 && (
        <Section title="Before and after">
          <PhotoGrid photos={paired} columns={2} onPress={open} />
        </Section>
      )}
      {others.length > 0 && (
        <Section title="Photos">
          <PhotoGrid photos={others} columns={others.length > 2 ? 3 : 2} onPress={open} />
        </Section>
      )}
    </>
  );
}
