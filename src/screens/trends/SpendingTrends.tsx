import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { spendingBy, type Spending, type TrendFilter } from '../../db/trends';
import { groupBy } from '../../domain/collections';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { BarList } from '../../ui/BarList';
import { Card, Section } from '../../ui/Card';
import { FilterChip, withAll } from '../../ui/FilterChip';
import { Inline } from '../../ui/layout';
import { RowLine } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';

interface ChartsProps {
  title: string;
  spending: Spending[];
  labelOf: (key: string) => string;
}

/** A chart for each currency, so that no total or scale ever mixes two. */
const SpendingCharts = observer(function SpendingCharts({ title, spending, labelOf }: ChartsProps) {
  const { money } = useStores().settings.format;
  return (
    <Section title={title}>
      {[...groupBy(spending, row => row.currency)].map(([currency, rows]) => (
        <Card key={currency}>
          <RowLine>
            <Hint>Total in {currency}</Hint>
            <Text variant="strong">
              {money({ currency, cents: rows.reduce((sum, row) => sum + row.cents, 0) })}
            </Text>
          </RowLine>
          <BarList
            bars={rows.map(row => ({
              key: row.key,
              label: labelOf(row.key),
              amount: row.cents,
              amountText: money(row),
            }))}
          />
        </Card>
      ))}
      {spending.length === 0 && (
        <Card>
          <Hint>No costs here. Give a record a cost to see it.</Hint>
        </Card>
      )}
    </Section>
  );
});

export const SpendingTrends = observer(function SpendingTrends({
  propertyId,
  pestType,
}: TrendFilter) {
  const { properties } = useStores();
  const [year, setYear] = useState<string>();
  const spending = useLiveQuery(
    async db => ({
      byYear: await spendingBy(db, 'year', { propertyId, pestType }),
      byProperty: propertyId ? null : await spendingBy(db, 'property', { pestType, year }),
      byPest: pestType ? null : await spendingBy(db, 'pest', { propertyId, year }),
      period: year ?? 'all years',
    }),
    [propertyId, pestType, year],
  );
  if (!spending) return null;

  const { byYear, byProperty, byPest, period } = spending;
  const years = [...new Set(byYear.map(row => row.key))].map(key => ({ value: key, label: key }));
  return (
    <>
      <SpendingCharts title="Spending by year" spending={byYear} labelOf={key => key} />
      {years.length > 0 && (byProperty ?? byPest) && (
        <>
          <Inline>
            <FilterChip
              title="Year"
              options={withAll('All years', years)}
              value={year}
              onChange={setYear}
            />
          </Inline>
          {byProperty && (
            <SpendingCharts
              title={`Spending by property, ${period}`}
              spending={byProperty}
              labelOf={id => properties.find(id)?.name ?? ''}
            />
          )}
          {byPest && (
            <SpendingCharts
              title={`Spending by pest, ${period}`}
              spending={byPest}
              labelOf={pest => pest || 'No pest named'}
            />
          )}
        </>
      )}
    </>
  );
});
