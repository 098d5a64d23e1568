import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  activityByMonth,
  MONTHS_PER_CHART,
  sightingsByRoom,
  type TrendFilter,
} from '../../db/trends';
import { formatMonth } from '../../domain/dateFormat';
import { addMonths, firstOfMonth, type Day } from '../../domain/day';
import { formatCount } from '../../domain/text';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { BarList } from '../../ui/BarList';
import { IconButton } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Hint, Text } from '../../ui/Text';
import { MIN_TARGET, space } from '../../ui/theme';
import { ActivityChart } from './ActivityChart';

export function SightingTrends({ propertyId, pestType, today }: TrendFilter & { today: Day }) {
  const [chartsBack, setChartsBack] = useState(0);
  const lastMonth = addMonths(firstOfMonth(today), -chartsBack * MONTHS_PER_CHART);
  const firstMonth = addMonths(lastMonth, 1 - MONTHS_PER_CHART);
  const trends = useLiveQuery(
    async db => ({
      months: await activityByMonth(db, { propertyId, pestType }, firstMonth),
      rooms: await sightingsByRoom(db, { propertyId, pestType }, firstMonth),
    }),
    [propertyId, pestType, firstMonth],
  );
  if (!trends) return null;

  const period = `${formatMonth(firstMonth)} to ${formatMonth(lastMonth)}`;
  const roomBars = trends.rooms.map(({ name, count }) => ({
    key: name,
    label: name,
    amount: count,
    amountText: formatCount(count),
  }));

  return (
    <>
      <Section title="Sightings and treatments">
        <Card>
          <View style={[styles.pager, chartsBack === 0 && styles.atLatest]}>
            <IconButton
              label="Earlier months"
              icon={ChevronLeft}
              onPress={() => setChartsBack(chartsBack + 1)}
            />
            <Text variant="label" centered style={styles.period}>
              {period}
            </Text>
            {chartsBack > 0 && (
              <IconButton
                label="Later months"
                icon={ChevronRight}
                onPress={() => setChartsBack(chartsBack - 1)}
              />
            )}
          </View>
          <ActivityChart months={trends.months} />
        </Card>
      </Section>
      <Section title="Sightings by room">
        <Card>
          <Hint>
            {roomBars.length > 0 ? period : `None from ${period}. Log a sighting to see it here.`}
          </Hint>
          {roomBars.length > 0 && <BarList bars={roomBars} />}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', margin: -space.md },
  atLatest: { paddingRight: MIN_TARGET },
  period: { flex: 1 },
});
