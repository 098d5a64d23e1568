import { Chip as ElementsChip } from '@rneui/themed';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Follows the label. */
  icon?: Glyph;
  accessibleName?: string;
}

export function Chip({ label, onPress, selected, role = 'button', icon, accessibleName }: Props) {
  const styles = useStyles();
  const ink = selected ? 'onStrong' : 'text';
  return (
    <ElementsChip
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => onPress()}
      radius={radius.md}
      containerStyle={styles.container}
      titleStyle={styles.ripple}
      buttonStyle={[styles.chip, selected && styles.selected]}
    >
      <Text variant="label" color={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon glyph={icon} color={ink} size={16} />}
    </ElementsChip>
  );
}

const useStyles = themedStyles(colors => ({
  container: { maxWidth: '100%' },
  ripple: { color: colors.accent },
  chip: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
