import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { keysOf } from '../domain/collections';
import { Text } from './Text';
import { MIN_TARGET, PRESSED, space, themedStyles, TYPE } from './theme';

interface Props<Key extends string> {
  tabs: Record<Key, string>;
  selected: Key;
  onSelect: (key: Key) => void;
}

/** Below this, five tabs fit only in smaller type. */
const FULL_SIZE_WIDTH = 390;

/** Scrolls sideways where the tabs do not fit. */
export function TabStrip<Key extends string>({ tabs, selected, onSelect }: Props<Key>) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < FULL_SIZE_WIDTH;
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {keysOf(tabs).map(key => (
          <Pressable
            key={key}
            role="tab"
            aria-selected={key === selected}
            onPress={() => onSelect(key)}
            style={({ pressed }) => [
              styles.tab,
              key === selected && styles.selected,
              pressed && PRESSED,
            ]}
          >
            <Text
              variant="label"
              style={isNarrow && TYPE.caption}
              color={key === selected ? 'accent' : 'muted'}
            >
              {tabs[key]}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.outline },
  tabs: { flexGrow: 1, paddingHorizontal: space.xs },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
