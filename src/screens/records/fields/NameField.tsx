import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { suggestNames, type SuggestedField } from '../../../db/suggestions';
import { useLiveQuery } from '../../../stores/useLiveQuery';
import { TextField } from '../../../ui/form/TextField';
import { Suggestions } from './Suggestions';

/** A company or a person. Once the field is entered, it offers those named before. */
export function NameField({ name, label }: { name: SuggestedField; label: string }) {
  const { control, setValue } = useFormContext<Record<SuggestedField, string>>();
  const typed = useWatch({ control, name });
  const [isSuggesting, setSuggesting] = useState(false);
  const names = useLiveQuery(
    async db => (isSuggesting ? suggestNames(db, name, typed) : []),
    [isSuggesting, name, typed],
  );
  const pick = (picked: string) => {
    setValue(name, picked, { shouldDirty: true, shouldValidate: true });
    setSuggesting(false);
  };
  return (
    <TextField
      control={control}
      name={name}
      label={label}
      autoCapitalize="words"
      onFocus={() => setSuggesting(true)}
    >
      <Suggestions items={names} textOf={text => text} onPick={pick} />
    </TextField>
  );
}
