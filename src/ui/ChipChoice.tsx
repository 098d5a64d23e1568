import { keysOf } from '../domain/collections';
import { Chip } from './Chip';
import { Inline } from './layout';

interface Props<Key extends string> {
  /** The group's accessible name. */
  label: string;
  options: Record<Key, string>;
  value: Key | undefined;
  onChange: (key: Key) => void;
}

export function ChipChoice<Key extends string>({ label, options, value, onChange }: Props<Key>) {
  return (
    <Inline role="radiogroup" aria-label={label}>
      {keysOf(options).map(key => (
        <Chip
          key={key}
          role="radio"
          label={options[key]}
          selected={key === value}
          onPress={() => onChange(key)}
        />
      ))}
    </Inline>
  );
}
