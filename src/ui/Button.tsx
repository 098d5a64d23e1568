import { Button as ElementsButton } from '@rneui/themed';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { MIN_TARGET, PRESSED, radius, space, useColors, type ColorName } from './theme';

const VARIANTS = {
  primary: { fill: 'accent', ink: 'onStrong' },
  secondary: { fill: 'accentSoft', ink: 'accent' },
  destructive: { fill: 'danger', ink: 'onStrong' },
  plain: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, busy }: ButtonProps) {
  const colors = useColors();
  const { fill, ink } = VARIANTS[variant];
  return (
    <ElementsButton
      aria-label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      radius={radius.md}
      color={fill ? colors[fill] : 'transparent'}
      // Android's ripple takes its color from the title.
      titleStyle={{ color: colors[ink] }}
      containerStyle={styles.container}
      buttonStyle={[styles.button, !fill && styles.plain]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </ElementsButton>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ label, icon, onPress, color = 'accent' }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, pressed && PRESSED]}
    >
      <Icon glyph={icon} color={color} size={24} />
    </Pressable>
  );
}

/** A small action that sits in line with text. */
export function TextButton({
  label,
  icon,
  onPress,
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.textButton, pressed && PRESSED]}
    >
      {icon && <Icon glyph={icon} color="accent" size={18} />}
      <Text variant="label" color="accent" style={styles.textButtonLabel}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  button: { minHeight: 50, gap: space.sm, paddingHorizontal: space.md },
  plain: { minHeight: MIN_TARGET },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textButton: {
    minHeight: MIN_TARGET,
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
  },
  textButtonLabel: { flexShrink: 1, fontWeight: '600' },
});
