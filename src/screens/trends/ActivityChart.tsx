import { View } from 'react-native';
import type { MonthActivity } from '../../db/trends';
import { formatMonth, monthName } from '../../domain/dateFormat';
import { dayParts } from '../../domain/day';
import { counted } from '../../domain/text';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

const PLOT_HEIGHT = 120;

const describeMonth = ({ month, sightings, treatments }: MonthActivity) =>
  `${formatMonth(month)}: ${counted(sightings, 'sighting')}, ${counted(treatments, 'treatment')}`;

/** Sightings rise above the month axis as bars, and treatments are marked on it. */
export function ActivityChart({ months }: { months: MonthActivity[] }) {
  const styles = useStyles();
  const most = Math.max(1, ...months.map(month => month.sightings));
  // The columns cannot widen, so their figures keep their size. Each has its own spoken label.
  const figure = { allowFontScaling: false, numberOfLines: 1, style: styles.figure };

  return (
    <Stack gap="md">
      <View style={styles.columns}>
        {months.map(activity => {
          const { month, sightings, treatments } = activity;
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={describeMonth(activity)}
              style={styles.column}
            >
              <View style={styles.plot}>
                {sightings > 0 && <Text {...figure}>{sightings}</Text>}
                <View style={[styles.bar, { height: (PLOT_HEIGHT * sightings) / most }]} />
              </View>
              <View style={[styles.marker, treatments > 0 && styles.treated]}>
                {treatments > 0 && (
                  <Text {...figure} color="onStrong">
                    {treatments}
                  </Text>
                )}
              </View>
              <Text {...figure} color="muted">
                {monthName(dayParts(month).month).charAt(0)}
              </Text>
            </View>
          );
        })}
      </View>
      <Inline gap="lg" aria-hidden>
        <Inline>
          <View style={[styles.bar, styles.swatch]} />
          <Text variant="caption">Sightings</Text>
        </Inline>
        <Inline>
          <View style={[styles.treated, styles.swatch]} />
          <Text variant="caption">Treatments</Text>
        </Inline>
      </Inline>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  plot: {
    flexGrow: 1,
    minHeight: space.lg,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  bar: {
    width: '62%',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.fieldOutline,
  },
  marker: { minWidth: 18, height: 18, alignItems: 'center', justifyContent: 'center' },
  treated: { borderRadius: radius.round, backgroundColor: colors.accent },
  swatch: { width: 12, height: 12 },
  figure: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
}));
