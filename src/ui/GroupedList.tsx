import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Divider } from './Card';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Stack } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface Props<Item> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  renderRow: (item: Item) => ReactElement;
  /** Neighbors with the same title share a card under it. */
  groupTitleOf?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactElement;
  onEndReached?: () => void;
}

/** A list of any length that looks like `Section`s of `RowGroup`s. */
export function GroupedList<Item extends { id: string }>(props: Props<Item>) {
  const { items, renderRow, groupTitleOf = () => '', header, empty, onEndReached } = props;
  const styles = useStyles();
  const titleAt = (index: number) => {
    const item = items?.[index];
    return item && groupTitleOf(item);
  };
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => {
        const title = groupTitleOf(item);
        const isFirst = title !== titleAt(index - 1);
        const isLast = title !== titleAt(index + 1);
        return (
          <View style={isLast && styles.groupEnd}>
            {isFirst && title !== '' && (
              <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
                {title}
              </Text>
            )}
            <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
              {!isFirst && <Divider />}
              {renderRow(item)}
            </View>
          </View>
        );
      }}
      ListHeaderComponent={
        header ? (
          <Stack gap="md" style={styles.header}>
            {header}
          </Stack>
        ) : undefined
      }
      ListEmptyComponent={items && empty}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // One screen on either side. The default of ten would draw most of a landlord's properties.
      windowSize={3}
      initialNumToRender={8}
      onEndReachedThreshold={0.5}
    />
  );
}

const useStyles = themedStyles(colors => ({
  content: { padding: space.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingBottom: space.lg },
  title: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  groupEnd: { paddingBottom: space.xl },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
