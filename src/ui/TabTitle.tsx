import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TARGET, space } from './theme';

/** The large title of a tab, with its icon buttons as children. */
export function TabTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.xs,
  },
  title: { flex: 1, paddingLeft: space.xs },
});
