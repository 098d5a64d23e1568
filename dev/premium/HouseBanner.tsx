import { Pressable } from 'react-native';
import type { AdSlot } from '../../src/ports/adSlot';
import { Badge } from '../../src/ui/Badge';
import { Text } from '../../src/ui/Text';
import { MIN_TARGET, PRESSED, space, themedStyles } from '../../src/ui/theme';

export const HouseBanner: AdSlot = ({ onUpgrade }) => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onUpgrade}
      style={({ pressed }) => [styles.banner, pressed && PRESSED]}
    >
      <Badge text="Ad" tone="good" />
      <Text variant="caption" style={styles.text}>
        Go Premium once: no limits, the PDF and no ads.
      </Text>
    </Pressable>
  );
};

const useStyles = themedStyles(colors => ({
  banner: {
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.sunken,
  },
  text: { flex: 1 },
}));
