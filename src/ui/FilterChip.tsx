import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Chip } from './Chip';
import type { Option } from './sheets/OptionList';
import { useSheets } from './sheets/useSheets';

interface Props<Value> {
  /** What is being chosen, such as "Room". */
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the chosen option and opens the rest. It is highlighted unless the value is undefined. */
export function FilterChip<Value>({ title, options, value, onChange }: Props<Value>) {
  const sheets = useSheets();
  const label = options.find(option => option.value === value)?.label ?? title;
  const choose = async () => {
    const choice = await sheets.choose({ title, options, current: { value } });
    if (choice) onChange(choice.value);
  };
  return (
    <Chip
      label={label}
      accessibleName={`${title}: ${label}`}
      icon={ChevronDown}
      selected={value !== undefined}
      onPress={() => void choose()}
    />
  );
}

/** Puts an "all" choice, whose value is undefined, before `options`. */
export function withAll<Value>(
  label: string,
  options: Option<Value>[],
): Option<Value | undefined>[] {
  return [{ label, value: undefined }, ...options];
}
