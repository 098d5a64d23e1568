import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Pressable } from 'react-native';
import type { ReminderCounts } from '../../db/reminders';
import { DUE_SOON_DAYS, EXPIRING_DAYS } from '../../domain/status';
import { formatCount } from '../../domain/text';
import { Icon } from '../../ui/Icon';
import { Columns } from '../../ui/layout';
import { RowLine } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { PRESSED, radius, space, themedStyles } from '../../ui/theme';
import { useOpenReminders } from '../reminders/useOpenReminders';

const TILES = [
  {
    group: 'overdue',
    label: 'Overdue',
    detail: 'past due',
    icon: CircleAlert,
    color: 'danger',
  },
  {
    group: 'dueSoon',
    label: 'Due soon',
    detail: `in ${DUE_SOON_DAYS} days`,
    icon: CalendarClock,
    color: 'warning',
  },
  {
    group: 'expiring',
    label: 'Expiring',
    detail: `in ${EXPIRING_DAYS} days`,
    icon: ShieldAlert,
    color: 'warning',
  },
] as const;

const EXPIRED = { detail: 'or expired', color: 'danger' } as const;

interface Props {
  counts: ReminderCounts;
  hasExpiredContract: boolean;
}

export function CountTiles({ counts, hasExpiredContract }: Props) {
  const styles = useStyles();
  const openReminders = useOpenReminders();
  return (
    <Columns minWidth={88}>
      {TILES.map(({ group, label, icon, ...look }) => {
        const { detail, color } = group === 'expiring' && hasExpiredContract ? EXPIRED : look;
        const count = counts[group];
        const ink = count > 0 ? color : 'muted';
        return (
          <Pressable
            key={group}
            role="button"
            aria-label={`${label}: ${count}`}
            onPress={() => openReminders({ group })}
            style={({ pressed }) => [
              styles.tile,
              ink === 'danger' && styles.alarming,
              pressed && PRESSED,
            ]}
          >
            <RowLine>
              <Text variant={count < 1000 ? 'display' : 'title'} color={ink}>
                {formatCount(count)}
              </Text>
              {count < 100 && <Icon glyph={icon} color={ink} />}
            </RowLine>
            <Text variant="label">{label}</Text>
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          </Pressable>
        );
      })}
    </Columns>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  alarming: { backgroundColor: colors.dangerSoft },
}));
