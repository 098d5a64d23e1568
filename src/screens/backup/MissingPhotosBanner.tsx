import ImageOff from 'lucide-react-native/icons/image-off';
import { counted } from '../../domain/text';
import { Banner } from '../../ui/Banner';

export function MissingPhotosBanner({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={ImageOff}
      title={`${counted(count, 'photo')} left out`}
      message={`${count === 1 ? 'Its file was' : 'Their files were'} already missing from the phone. Everything else is in the backup.`}
    />
  );
}
