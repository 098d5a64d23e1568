import { observer } from 'mobx-react-lite';
import { useFormContext, useWatch } from 'react-hook-form';
import { readDay, validate } from '../../../domain/fields';
import { INTERVAL_KINDS, INTERVAL_UNITS, nextDueDate } from '../../../domain/interval';
import { intervalField, type IntervalForm } from '../../../domain/records/sharedFields';
import { useStores } from '../../../stores/useStores';
import { ChipChoice } from '../../../ui/ChipChoice';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { TextField } from '../../../ui/form/TextField';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export const IntervalField = observer(function IntervalField() {
  const { format } = useStores().settings;
  const { control, setValue, trigger } = useFormContext<{ date: string; interval: IntervalForm }>();
  const [date, typed] = useWatch({ control, name: ['date', 'interval'] });
  const interval = validate(intervalField, typed);
  const dueDate = interval.ok && readDay(date).ok ? nextDueDate(date, interval.value) : null;

  const chooseUnit = (unit: IntervalForm['unit']) => {
    setValue('interval.unit', unit, { shouldDirty: true });
    // The largest count depends on the unit.
    if (typed.count) void trigger('interval.count');
  };

  return (
    <Stack gap="md">
      <ChoiceField
        control={control}
        name="interval.kind"
        label="Repeat interval"
        options={INTERVAL_KINDS}
      />
      {typed.kind === 'custom' && (
        <TextField
          control={control}
          name="interval.count"
          label="Repeat every"
          inputMode="numeric"
          suffix={typed.unit}
        >
          <ChipChoice
            label="Interval unit"
            options={INTERVAL_UNITS}
            value={typed.unit}
            onChange={chooseUnit}
          />
        </TextField>
      )}
      {dueDate && (
        <Text variant="label" color="accent" aria-live="polite">
          Next due {format.day(dueDate)}
        </Text>
      )}
    </Stack>
  );
});
