import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { importedFields, withField, type TableChoices } from '../../../domain/importing/choices';
import { FIELDS, fieldsFor, type Field } from '../../../domain/importing/fields';
import type { Table } from '../../../formats/spreadsheet/columns/findTables';
import { Badge } from '../../../ui/Badge';
import { RowGroup, Section } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { RowFrame, RowLine } from '../../../ui/Row';
import { useSheets } from '../../../ui/sheets/useSheets';
import { Hint, Text } from '../../../ui/Text';

export interface MatchProps {
  table: Table;
  match: TableChoices;
  onChange: (match: TableChoices) => void;
}

const labelOf = (field: Field | null) => (field ? FIELDS[field].label : 'Not imported');

export function ColumnMatches({ table, match, onChange }: MatchProps) {
  const sheets = useSheets();
  const fields = importedFields(match);

  const choose = async (title: string, position: number) => {
    const options = [null, ...fieldsFor(match.type, match.fields)].map(value => ({
      value,
      label: labelOf(value),
      detail: value ? FIELDS[value].hint : undefined,
    }));
    const chosen = await sheets.choose({
      title,
      options,
      current: { value: fields[position] ?? null },
    });
    if (chosen) onChange(withField(match, position, chosen.value));
  };

  return (
    <Section title="Columns">
      <RowGroup>
        {table.columns.map(({ index, name, example, hasValues }, position) => {
          const field = fields[position] ?? null;
          const toneIfLeftOut = hasValues ? 'warning' : 'neutral';
          return (
            <RowFrame
              key={index}
              aria-label={`Column ${name}: ${labelOf(field)}`}
              onPress={() => void choose(name, position)}
              trailing={<Icon glyph={ChevronRight} size={18} />}
            >
              <RowLine>
                <Text numberOfLines={2}>{name}</Text>
                <Badge text={labelOf(field)} tone={field ? 'good' : toneIfLeftOut} />
              </RowLine>
              <Hint numberOfLines={1}>{example || 'Empty'}</Hint>
            </RowFrame>
          );
        })}
      </RowGroup>
    </Section>
  );
}
