import { useState } from 'react';
import { View } from 'react-native';
import { TextButton } from './Button';
import { Stack } from './layout';
import { RowLine } from './Row';
import { Text } from './Text';
import { radius, themedStyles } from './theme';

export interface Bar {
  key: string;
  label: string;
  amount: number;
  amountText: string;
}

const SHOWN_AT_FIRST = 12;

/** A horizontal bar chart. Every bar has its label and figure as text. */
export function BarList({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? bars : bars.slice(0, SHOWN_AT_FIRST);
  const largest = Math.max(1, ...bars.map(bar => bar.amount));
  return (
    <Stack>
      <Stack gap="md" role="list">
        {shown.map(({ key, label, amount, amountText }) => (
          <Stack key={key} gap="xs" accessible role="listitem">
            <RowLine>
              <Text variant="secondary">{label}</Text>
              <Text variant="label">{amountText}</Text>
            </RowLine>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * amount) / largest}%` }]} />
            </View>
          </Stack>
        ))}
      </Stack>
      {shown.length < bars.length && (
        <TextButton label={`Show all ${bars.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.round, backgroundColor: colors.sunken },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
}));
