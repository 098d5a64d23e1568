import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { statusOf } from '../../domain/status';
import { useStores } from '../../stores/useStores';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Columns, Inline, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { useStackNavigation } from '../navigation/routes';
import { AdBanner } from '../premium/AdBanner';
import { useOpenForm } from '../records/form/useOpenForm';
import { PropertyChip } from '../shared/PropertyChip';
import { AlertHealthBanner } from './AlertHealthBanner';
import { BackupNudge } from './BackupNudge';
import { CountTiles } from './CountTiles';
import { DueSections } from './DueSections';
import { UnusedAppBanner } from './UnusedAppBanner';

export const DashboardScreen = observer(function DashboardScreen() {
  const { platform, clock, properties, reminders } = useStores();
  const navigation = useStackNavigation();
  const openForm = useOpenForm();
  const dashboard = reminders.dashboard.value;
  const propertyId = properties.filterId;
  const hasProperties = properties.all.length > 0;

  const quickActions = (
    <Columns>
      <Button
        label="Log treatment"
        variant="secondary"
        onPress={() => openForm.add('treatment', propertyId)}
      />
      <Button label="Log sighting" onPress={() => openForm.add('sighting', propertyId)} />
    </Columns>
  );

  return (
    <>
      <Screen footer={hasProperties && quickActions}>
        <Stack gap="md">
          <TabTitle title="Dashboard">
            {hasProperties && (
              <>
                <IconButton
                  label="Trends"
                  icon={ChartColumn}
                  onPress={() => navigation.navigate('Trends', { propertyId })}
                />
                <IconButton
                  label="Search"
                  icon={Search}
                  onPress={() => navigation.navigate('Search')}
                />
              </>
            )}
          </TabTitle>
          {hasProperties && (
            <Inline>
              <PropertyChip value={propertyId} onChange={id => properties.filterBy(id)} />
            </Inline>
          )}
          {dashboard && (
            <CountTiles
              counts={dashboard.counts}
              hasExpiredContract={dashboard.contracts.some(
                each => statusOf(each, clock.today) === 'expired',
              )}
            />
          )}
          <AlertHealthBanner />
          {platform.device.pausesUnusedApps && <UnusedAppBanner />}
          {hasProperties && <BackupNudge />}
        </Stack>
        {hasProperties ? (
          <DueSections />
        ) : (
          <EmptyState
            icon={House}
            title="Start with a property"
            message="Each house, apartment or rental unit keeps its own pest history."
          >
            <Button
              label="Add your first property"
              onPress={() => navigation.navigate('PropertyForm', {})}
            />
            <Button
              label="Restore a backup"
              variant="plain"
              onPress={() => navigation.navigate('Backup')}
            />
          </EmptyState>
        )}
      </Screen>
      <AdBanner />
    </>
  );
});
