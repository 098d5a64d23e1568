import {
  FILLED_DOWN_FIELDS,
  GIVEN_FIELDS,
  type GivenField,
} from '../../../domain/importing/choices';
import { FIELDS, type Field } from '../../../domain/importing/fields';
import { RowGroup, Section } from '../../../ui/Card';
import { Row, SwitchRow } from '../../../ui/Row';
import type { MatchProps } from './ColumnMatches';
import { useGivenValueSheet } from './useGivenValueSheet';

/** Asks for what every record needs and the table lacks, in some rows or in all. */
export function GivenValues({ table, match, onChange }: MatchProps) {
  const askFor = useGivenValueSheet(table.name);
  const columnOf = (field: Field) => table.columns[match.fields.indexOf(field)];
  const lacking = GIVEN_FIELDS.filter(field => columnOf(field)?.hasGaps ?? true);
  const hasGaps = FILLED_DOWN_FIELDS.some(field => columnOf(field)?.hasGaps);
  if (lacking.length === 0 && !hasGaps) return null;

  const give = async (field: GivenField) => {
    const value = await askFor(field, match.given[field]);
    if (value !== undefined) onChange({ ...match, given: { ...match.given, [field]: value } });
  };
  const explain = (field: GivenField) => {
    if (columnOf(field)) return 'For rows that have none.';
    const isBuilding = field === 'property' && columnOf('apartment');
    return isBuilding
      ? 'Optional. Goes before each unit’s name.'
      : 'No column has it. Choose one for all rows.';
  };

  return (
    <Section title="Missing values">
      <RowGroup>
        {lacking.map(field => (
          <Row
            key={field}
            label={FIELDS[field].label}
            value={match.given[field] || 'Choose'}
            detail={explain(field)}
            onPress={() => void give(field)}
          />
        ))}
        {hasGaps && (
          <SwitchRow
            label="Empty means same as above"
            detail="For dates, properties, rooms and pests, as in merged cells."
            value={match.fillsDown}
            onChange={fillsDown => onChange({ ...match, fillsDown })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
