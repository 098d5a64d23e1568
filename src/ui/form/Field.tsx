import { useEffect, useImperativeHandle, useRef, type ReactNode, type RefObject } from 'react';
import type { Control, FieldPathByValue, FieldValues, UseControllerReturn } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { RowLine } from '../Row';
import { useReveal, type ViewHandle } from '../Screen';
import { Text } from '../Text';
import type { Focusable } from '../TextBox';
import { space } from '../theme';

/** Binds a field to a form. Only paths that hold a `Value` compile. */
export interface FieldProps<Form extends FieldValues, Value> {
  control: Control<Form>;
  name: FieldPathByValue<Form, Value>;
  label: string;
}

interface Props {
  controller: Pick<UseControllerReturn, 'fieldState'> & {
    field: Pick<UseControllerReturn['field'], 'ref'>;
  };
  label: string;
  /** Sits opposite the label. */
  hint?: string;
  input?: RefObject<Focusable | null>;
  children: ReactNode;
  /** Shown after the error, which stays beside the control. */
  below?: ReactNode;
}

/** A label and an error around any control. The form comes here when this is its first error. */
export function Field({ controller, label, hint, input, children, below }: Props) {
  const error = controller.fieldState.error?.message;
  const frame = useRef<ViewHandle>(null);
  const reveal = useReveal();
  useImperativeHandle(controller.field.ref, () => ({
    focus() {
      input?.current?.focus();
      if (frame.current) reveal(frame.current);
      if (error) AccessibilityInfo.announceForAccessibility(error);
    },
  }));

  // The footer rises with the keyboard, and could cover the field that is being typed in.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (input?.current?.isFocused() && frame.current) reveal(frame.current);
    });
    return () => shown.remove();
  }, [input, reveal]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <RowLine>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </RowLine>
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
      {below}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
