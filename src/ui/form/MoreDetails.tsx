import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextButton } from '../Button';

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  /** The fields inside. It starts open if any has a value, and never closes, so none is hidden. */
  names: FieldPath<Form>[];
  label?: string;
  children: ReactNode;
}

export function MoreDetails<Form extends FieldValues>(props: Props<Form>) {
  const { control, names, label = 'More details', children } = props;
  const values: unknown[] = useWatch({ control, name: names });
  const [isOpen, setOpen] = useState(values.flat().some(Boolean));
  if (isOpen) return children;
  return <TextButton label={label} icon={ChevronDown} onPress={() => setOpen(true)} />;
}
