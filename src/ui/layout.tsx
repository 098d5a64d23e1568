import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

/** Children from top to bottom. */
export function Stack({ gap = 'sm', style, ...props }: Props) {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

/** Children at their own widths, wrapping onto more lines. */
export function Inline({ gap = 'sm', style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space[gap] },
        style,
      ]}
    />
  );
}

interface ColumnsProps {
  /** At normal text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal columns, which stack when the screen is narrow or the text is large. */
export function Columns({ minWidth = 136, children }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <Inline style={{ alignItems: 'stretch' }}>
      {Children.map(children, child => child && <View style={column}>{child}</View>)}
    </Inline>
  );
}
