import { Input, type InputProps } from '@rneui/themed';
import { useState, type Ref } from 'react';
import { radius, space, themedStyles, TYPE, useColors } from './theme';

export interface Focusable {
  focus(): void;
  isFocused(): boolean;
}

export interface TextBoxProps extends Omit<InputProps, 'ref' | 'label'> {
  /** The accessible name. */
  label: string;
  invalid?: boolean;
  ref?: Ref<Focusable>;
}

export function TextBox({ label, invalid, ref, onFocus, onBlur, ...props }: TextBoxProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Input
      {...props}
      // The library types its ref as two incompatible things; the instance is `Focusable`.
      ref={ref as never}
      aria-label={label}
      aria-invalid={invalid}
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      renderErrorMessage={false}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      containerStyle={styles.container}
      inputContainerStyle={[styles.box, focused && styles.focused, invalid && styles.invalid]}
      inputStyle={[styles.input, props.multiline && styles.multiline]}
      leftIconContainerStyle={styles.adornment}
      rightIconContainerStyle={styles.adornment}
    />
  );
}

export const useFieldStyles = themedStyles(colors => ({
  container: { paddingHorizontal: 0 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  // The box shows the focus, so the input needs no outline of its own.
  input: {
    minHeight: 46,
    minWidth: 0,
    paddingHorizontal: 0,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, paddingVertical: space.md, textAlignVertical: 'top' },
  adornment: { height: 'auto', marginVertical: 0, paddingRight: 0 },
}));
