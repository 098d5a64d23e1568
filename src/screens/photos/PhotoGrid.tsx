import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { space } from '../../ui/theme';
import { PhotoTile } from './PhotoImage';

interface Props {
  photos: Photo[];
  columns: number;
  onPress: (photo: Photo) => void;
}

export function PhotoGrid({ photos, columns, onPress }: Props) {
  if (photos.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photos.map(photo => (
        <View
          key={photo.id}
          style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
        >
          <PhotoTile photo={photo} onPress={() => onPress(photo)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
