import { useController, type Control } from 'react-hook-form';
import { listPests } from '../../db/records';
import { UNNAMED_PEST_RULE, type ReportForm } from '../../domain/report/options';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/form/Field';
import { Inline } from '../../ui/layout';
import { Hint } from '../../ui/Text';

interface Props {
  control: Control<ReportForm>;
  propertyId: string;
}

export function PestsField({ control, propertyId }: Props) {
  const controller = useController({ control, name: 'pests' });
  const { value: chosen, onChange } = controller.field;
  const pests = useLiveQuery(db => listPests(db, propertyId), [propertyId]);
  const toggle = (pest: string) =>
    onChange(pests?.filter(each => chosen.includes(each) !== (each === pest)));

  return (
    <Field controller={controller} label="Pests">
      <Inline role="group" aria-label="Pests">
        <Chip
          role="checkbox"
          label="All pests"
          selected={chosen.length === 0}
          onPress={() => onChange([])}
        />
        {pests?.map(pest => (
          <Chip
            key={pest}
            role="checkbox"
            label={pest}
            selected={chosen.includes(pest)}
            onPress={() => toggle(pest)}
          />
        ))}
      </Inline>
      {chosen.length > 0 && <Hint>{UNNAMED_PEST_RULE}</Hint>}
    </Field>
  );
}
