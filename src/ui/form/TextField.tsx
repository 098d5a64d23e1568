import { useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Hint } from '../Text';
import { TextBox, type Focusable } from '../TextBox';
import { Field, type FieldProps } from './Field';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'inputMode'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'onFocus'
  | 'onSubmitEditing'
>;

export interface TextFieldProps<Form extends FieldValues>
  extends FieldProps<Form, string>, InputOptions {
  hint?: string;
  /** Shown inside the box, after the text. */
  suffix?: string;
  /** For codes and numbers, which the keyboard must not correct or re-space. */
  verbatim?: boolean;
  /** Shown under the box. */
  children?: ReactNode;
}

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const;

export function TextField<Form extends FieldValues>(props: TextFieldProps<Form>) {
  const { control, name, label, hint, suffix, verbatim, children, ...options } = props;
  const controller = useController({ control, name });
  const { field, fieldState } = controller;
  const input = useRef<Focusable>(null);
  return (
    <Field controller={controller} label={label} hint={hint} input={input} below={children}>
      <TextBox
        {...options}
        {...(verbatim && VERBATIM)}
        ref={input}
        label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        rightIcon={suffix ? <Hint>{suffix}</Hint> : undefined}
      />
    </Field>
  );
}
