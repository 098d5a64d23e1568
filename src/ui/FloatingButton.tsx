import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { FLOATING, PRESSED, radius, space, themedStyles } from './theme';

const SIZE = 56;

/** What a list must leave free at its end, so that the button covers no row. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * space.lg;

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && PRESSED]}
    >
      <Icon glyph={Plus} color="onStrong" size={28} />
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    ...FLOATING,
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
