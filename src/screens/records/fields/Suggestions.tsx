import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { space } from '../../../ui/theme';

interface Props<Item> {
  items: Item[] | undefined;
  textOf: (item: Item) => string;
  onPick: (item: Item) => void;
}

/** Earlier entries, on one line under a text field. */
export function Suggestions<Item>({ items, textOf, onPick }: Props<Item>) {
  if (!items?.length) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {items.map(item => (
        <Chip
          key={textOf(item)}
          label={textOf(item)}
          accessibleName={`Use ${textOf(item)}`}
          onPress={() => onPick(item)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm } });
