import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { countRecords } from '../../db/records';
import { countInReport } from '../../db/report';
import { KINDS, RECORD_TYPES, totalOf } from '../../domain/records';
import { isPartial, LONG_REPORT_RECORDS, type ReportScope } from '../../domain/report/options';
import { counted, formatCount } from '../../domain/text';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Banner } from '../../ui/Banner';
import { Card, Section } from '../../ui/Card';
import { Columns } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';

interface CountProps {
  noun: { label: string; plural: string };
  count?: number;
}

function Count({ noun, count = 0 }: CountProps) {
  return (
    <View accessible role="group" aria-label={`${noun.plural}: ${formatCount(count)}`}>
      <Text variant="title" color={count > 0 ? 'accent' : 'muted'}>
        {formatCount(count)}
      </Text>
      <Text variant="caption" color="muted">
        {count === 1 ? noun.label : noun.plural}
      </Text>
    </View>
  );
}

export function ReportContents(scope: ReportScope) {
  const { propertyId, from, to, pests } = scope;
  const contents = useLiveQuery(
    async db => ({
      ...(await countInReport(db, { propertyId, from, to, pests })),
      atProperty: totalOf(await countRecords(db, { propertyId })),
    }),
    [propertyId, from, to, pests],
  );
  if (!contents) return null;

  const included = totalOf(contents.records);
  const all = counted(contents.atProperty, 'record');
  return (
    <Section title="In this report">
      <Card>
        <Columns minWidth={76}>
          {RECORD_TYPES.map(type => (
            <Count key={type} noun={KINDS[type]} count={contents.records[type]} />
          ))}
          <Count noun={{ label: 'Photo', plural: 'Photos' }} count={contents.photos} />
        </Columns>
        <Hint aria-live="polite">
          {isPartial(scope)
            ? `${formatCount(included)} of ${all}. The PDF will say that it is partial.`
            : `The whole history: ${all}.`}
        </Hint>
      </Card>
      {included > LONG_REPORT_RECORDS && (
        <Banner
          tone="warning"
          icon={Hourglass}
          message={`With over ${LONG_REPORT_RECORDS} records, creating the PDF may take a while.`}
        />
      )}
    </Section>
  );
}
