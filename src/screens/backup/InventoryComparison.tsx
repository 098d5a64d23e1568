import { View } from 'react-native';
import { keysOf } from '../../domain/collections';
import { inventoryTotals, type Inventory } from '../../domain/inventory';
import { formatCount } from '../../domain/text';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

interface Props {
  /** Null when it cannot be read. */
  current: Inventory | null;
  backup: Inventory;
}

export function InventoryComparison({ current, backup }: Props) {
  const styles = useStyles();
  const inBackup = inventoryTotals(backup);
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        {['Now', 'Backup'].map(heading => (
          <Text key={heading} variant="label" color="muted" style={styles.count}>
            {heading}
          </Text>
        ))}
      </View>
      {keysOf(inBackup).map(label => {
        const now = current && formatCount(inventoryTotals(current)[label]);
        const then = formatCount(inBackup[label]);
        const spoken = `${label}: ${now ?? 'unknown'} now, ${then} in the backup`;
        return (
          <View key={label} accessible role="group" aria-label={spoken} style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            <Text color="muted" style={styles.count}>
              {now ?? '?'}
            </Text>
            <Text variant="strong" style={styles.count}>
              {then}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  table: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
  },
  row: { flexDirection: 'row', justifyContent: 'flex-end', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  count: { minWidth: '26%', textAlign: 'right' },
}));
