import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { exportCalendar } from '../../actions/calendar';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { SwitchRow } from '../../ui/Row';
import { SheetBody } from '../../ui/sheets/SheetBody';
import { useSheets } from '../../ui/sheets/useSheets';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useAction } from '../shared/useAction';

interface Props {
  what: string;
  onShare: (options: { withNames: boolean }) => void;
}

function CalendarOptions({ what, onShare }: Props) {
  const [withNames, setWithNames] = useState(false);
  return (
    <SheetBody>
      <Text color="muted">
        Shares {what} as a calendar file, as a second alert for dates that are far away. Later
        changes here do not reach your calendar.
      </Text>
      <View style={{ marginHorizontal: -space.lg }}>
        <SwitchRow
          label="Include property and pest names"
          detail="Calendars often sync to a cloud. Without names, an event says only what kind of thing is due."
          value={withNames}
          onChange={setWithNames}
        />
      </View>
      <Button label="Share calendar file" icon={Share} onPress={() => onShare({ withNames })} />
    </SheetBody>
  );
}

/** Offers one record's reminder, or all open ones, as a calendar file. */
export function useCalendarSheet() {
  const { context } = useStores();
  const sheets = useSheets();
  return useAction('Not shared', async (recordId?: string) => {
    const options = await sheets.show<{ withNames: boolean }>('Add to calendar', close => (
      <CalendarOptions what={recordId ? 'this reminder' : 'all open reminders'} onShare={close} />
    ));
    if (!options) return;
    await context.documents.share(await exportCalendar(context, { recordId, ...options }));
  }).run;
}
