import type { Formatter } from '../../../domain/formatter';
import { KINDS, type NamedRecord } from '../../../domain/records';
import type { Fact } from '../../../domain/records/base';
import { RowGroup } from '../../../ui/Card';
import { Stack } from '../../../ui/layout';
import { RowFrame, RowLine } from '../../../ui/Row';
import { Hint, Text } from '../../../ui/Text';

function FactCard({ facts }: { facts: Fact[] }) {
  return (
    <RowGroup>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <RowFrame key={label}>
            <RowLine>
              <Hint>{label}</Hint>
              <Text selectable>{value}</Text>
            </RowLine>
          </RowFrame>
        ))}
    </RowGroup>
  );
}

export function RecordFacts({ record, format }: { record: NamedRecord; format: Formatter }) {
  const kind = KINDS[record.type];
  const ofRecord: Fact[] = [
    [record.roomNames.length > 1 ? 'Rooms' : 'Room', record.roomNames.join(', ')],
    ['Pest type', record.pestType === kind.title(record) ? null : record.pestType],
    ...kind.facts(record, format),
    ['Cost', record.cost && format.money(record.cost)],
    ['Entered', format.moment(record.createdAt)],
  ];
  return (
    <Stack gap="md">
      {[ofRecord, ...(kind.factsOfParts?.(record, format) ?? [])].map((facts, index) => (
        <FactCard key={index} facts={facts} />
      ))}
    </Stack>
  );
}
