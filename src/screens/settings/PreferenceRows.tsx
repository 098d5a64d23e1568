import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import { observer } from 'mobx-react-lite';
import { currencyOptions } from '../../domain/currency';
import { DATE_FORMATS, formatDay, twoDigits } from '../../domain/dateFormat';
import type { Preferences } from '../../domain/settings';
import { useStores } from '../../stores/useStores';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import type { Option } from '../../ui/sheets/OptionList';
import { useSheets } from '../../ui/sheets/useSheets';
import { useChangeSettings } from '../shared/useChangeSettings';

export const PreferenceRows = observer(function PreferenceRows() {
  const { clock, settings } = useStores();
  const { values, format } = settings;
  const sheets = useSheets();
  const changeSettings = useChangeSettings();

  function choice<Key extends keyof Preferences>(
    key: Key,
    label: string,
    options: Option<Preferences[Key]>[],
  ) {
    const choose = async () => {
      const chosen = await sheets.choose({
        title: label,
        options,
        current: { value: values[key] },
      });
      if (chosen) changeSettings({ [key]: chosen.value });
    };
    return { label, onPress: () => void choose() };
  }

  const writeHour = (hour: number) => format.time(`${twoDigits(hour)}:00`);
  const hours = Array.from({ length: 24 }, (_, hour) => ({ value: hour, label: writeHour(hour) }));
  const currencies = currencyOptions(clock.locale.currency);
  // No one can mistake this day's month for its day.
  const exampleDay = `${clock.today.slice(0, 4)}-12-31`;
  const dateFormats = DATE_FORMATS.map(value => ({ value, label: formatDay(exampleDay, value) }));

  return (
    <RowGroup>
      <Row
        icon={Bell}
        value={writeHour(values.notifyHour)}
        {...choice('notifyHour', 'Notification time', hours)}
      />
      <Row icon={Coins} value={values.currency} {...choice('currency', 'Currency', currencies)} />
      <Row
        icon={Calendar}
        value={format.day(exampleDay)}
        {...choice('dateFormat', 'Date format', dateFormats)}
      />
    </RowGroup>
  );
});
