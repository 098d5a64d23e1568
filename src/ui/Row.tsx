import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { Pressable, Switch, View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Hint, Text } from './Text';
import { space, themedStyles, useColors } from './theme';

interface FrameProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked'> {
  onPress?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The spacing and pressed state that every row shares. */
export function RowFrame({ onPress, leading, trailing, children, ...accessibility }: FrameProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.body}>{children}</View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...accessibility}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** A row's first line: two things apart, or one above the other where they do not fit. */
export function RowLine({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {Children.map(children, child => child && <View style={styles.linePart}>{child}</View>)}
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: Glyph;
  onPress?: () => void;
}

/** Shows a value, leads somewhere, or both. */
export function Row({ label, detail, value, icon, onPress }: RowProps) {
  return (
    <RowFrame
      onPress={onPress}
      leading={icon && <Icon glyph={icon} color="accent" />}
      trailing={onPress && <Icon glyph={ChevronRight} size={18} />}
    >
      <RowLine>
        <Text>{label}</Text>
        {value ? <Text color="muted">{value}</Text> : null}
      </RowLine>
      {detail ? <Hint>{detail}</Hint> : null}
    </RowFrame>
  );
}

export interface ActionRowProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  destructive?: boolean;
}

/** Does something. */
export function ActionRow({ label, icon, onPress, destructive }: ActionRowProps) {
  const color = destructive ? 'danger' : 'accent';
  return (
    <RowFrame onPress={onPress} leading={<Icon glyph={icon} color={color} />}>
      <Text color={color}>{label}</Text>
    </RowFrame>
  );
}

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const toggle = (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={space.md}
      trackColor={{ true: colors.accent, false: colors.fieldOutline }}
      thumbColor="white"
    />
  );
  return (
    <RowFrame trailing={toggle}>
      <Text>{label}</Text>
      {detail ? <Hint>{detail}</Hint> : null}
    </RowFrame>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: colors.sunken },
  body: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 2,
  },
  linePart: { flexShrink: 1 },
}));
