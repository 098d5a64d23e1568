import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { describeLastBackup } from '../../domain/settings';
import { useStores } from '../../stores/useStores';
import { Card, RowGroup, Section } from '../../ui/Card';
import { ActionRow, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { useStackNavigation } from '../navigation/routes';
import { PremiumPitch } from '../premium/PremiumPitch';
import { Disclaimers } from '../shared/Disclaimers';
import { PreferenceRows } from './PreferenceRows';
import { useDeleteAllData } from './useDeleteAllData';

export const SettingsScreen = observer(function SettingsScreen() {
  const { values, format } = useStores().settings;
  const navigation = useStackNavigation();
  const deleteAllData = useDeleteAllData();
  return (
    <Screen>
      <TabTitle title="Settings" />
      <Section title="Preferences">
        <PreferenceRows />
      </Section>
      <Section title="Your data">
        <RowGroup>
          <Row
            icon={Archive}
            label="Backup and restore"
            detail={describeLastBackup(values, format)}
            onPress={() => navigation.navigate('Backup')}
          />
          <Row
            icon={FileText}
            label="Export PDF"
            onPress={() => navigation.navigate('Report', {})}
          />
          <Row
            icon={Sheet}
            label="Export CSV"
            onPress={() => navigation.navigate('SpreadsheetExport', {})}
          />
          <Row
            icon={FileInput}
            label="Import spreadsheet"
            onPress={() => navigation.navigate('SpreadsheetImport')}
          />
          <ActionRow icon={Trash} label="Delete all data" destructive onPress={deleteAllData} />
        </RowGroup>
      </Section>
      <Section title="Premium">
        {values.isPremium ? (
          <RowGroup>
            <Row
              icon={BadgeCheck}
              label="Premium is active"
              detail="No limits and no ads. Thank you."
            />
          </RowGroup>
        ) : (
          <Card>
            <PremiumPitch />
          </Card>
        )}
      </Section>
      <Section title="About">
        <Disclaimers />
      </Section>
    </Screen>
  );
});
