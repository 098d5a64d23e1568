import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[TYPE[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
    />
  );
}

/** A quiet line of explanation. */
export function Hint(props: Props) {
  return <Text variant="secondary" color="muted" {...props} />;
}
