import { View } from 'react-native';
import { Stack } from './layout';
import { RowLine } from './Row';
import { Hint, Text } from './Text';
import { radius, themedStyles } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <RowLine>
        <Text variant="label">{label}</Text>
        <Hint>{percent}%</Hint>
      </RowLine>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.outline },
  fill: { height: 6, backgroundColor: colors.accent },
}));
