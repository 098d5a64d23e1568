import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { PESTS } from '../../../domain/pests';
import { ChipChoice } from '../../../ui/ChipChoice';
import { Field } from '../../../ui/form/Field';
import { TextBox, type Focusable } from '../../../ui/TextBox';

const OTHER = 'Other';
const OPTIONS = Object.fromEntries([...PESTS, OTHER].map(pest => [pest, pest]));

interface Props {
  label?: string;
  /** Lets a second tap take the choice back. */
  optional?: boolean;
}

export function PestField({ label = 'Pest type', optional }: Props) {
  const controller = useController<{ pestType: string }>({ name: 'pestType' });
  const { value, onChange, onBlur } = controller.field;
  const [isOther, setOther] = useState(value !== '' && !PESTS.includes(value));
  const input = useRef<Focusable>(null);
  const chosen = isOther ? OTHER : value;

  const choose = (option: string) => {
    if (option === chosen && !optional) return;
    const next = option === chosen ? '' : option;
    setOther(next === OTHER);
    onChange(next === OTHER ? '' : next);
  };

  return (
    <Field controller={controller} label={label} input={input}>
      <ChipChoice label={label} options={OPTIONS} value={chosen} onChange={choose} />
      {isOther && (
        <TextBox
          ref={input}
          label="Other pest"
          placeholder="Name the pest"
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          autoFocus={value === ''}
          invalid={controller.fieldState.invalid}
        />
      )}
    </Field>
  );
}
