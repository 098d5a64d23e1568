import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, Pressable, View, type ViewProps } from 'react-native';
import { PHOTO_TAGS, photoPath, type Photo, type PhotoCopy } from '../../domain/photo';
import { joined } from '../../domain/text';
import { useStores } from '../../stores/useStores';
import { Icon } from '../../ui/Icon';
import { Hint, Text } from '../../ui/Text';
import { PRESSED, radius, space, themedStyles } from '../../ui/theme';

const describePhoto = (photo: Photo) =>
  joined([`${PHOTO_TAGS[photo.tag]} photo`, photo.caption], ': ');

interface Props extends Pick<ViewProps, 'style'> {
  photo: Photo;
  /** The full copy is shown whole, and the small one fills its frame. */
  copy: PhotoCopy;
}

/** A stored photo, or a placeholder if its file is missing or unreadable. */
export function PhotoImage({ photo, copy, style }: Props) {
  const { files } = useStores().context;
  const styles = useStyles();
  const path = photoPath(photo.id, copy);
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    void files
      .imageUri(path)
      .catch(() => null)
      .then(uri => setFound({ path, uri }));
  }, [files, path]);
  // Lists reuse their rows, so what was found may belong to the photo shown before.
  const uri = found?.path === path ? found.uri : undefined;

  if (uri === null) {
    return (
      <View accessible role="img" aria-label="Photo missing" style={[styles.missing, style]}>
        <Icon glyph={ImageOff} />
        {copy === 'full' && <Hint>This photo’s file is missing.</Hint>}
      </View>
    );
  }
  return (
    <View style={style}>
      {uri && (
        <Image
          accessible
          source={{ uri }}
          aria-label={describePhoto(photo)}
          resizeMode={copy === 'full' ? 'contain' : 'cover'}
          onError={() => setFound({ path, uri: null })}
          style={styles.image}
        />
      )}
    </View>
  );
}

export function Thumbnail({ photo, size }: { photo: Photo; size: number | '100%' }) {
  return <PhotoImage photo={photo} copy="small" style={[useStyles().thumbnail, { width: size }]} />;
}

/** A square that fills its column, with the photo's tag on it. */
export function PhotoTile({ photo, onPress }: { photo: Photo; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={describePhoto(photo)}
      onPress={() => onPress()}
      style={({ pressed }) => pressed && PRESSED}
    >
      <Thumbnail photo={photo} size="100%" />
      <View style={styles.tag}>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {PHOTO_TAGS[photo.tag]}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  image: { flex: 1 },
  missing: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
  thumbnail: {
    aspectRatio: 1,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
}));
