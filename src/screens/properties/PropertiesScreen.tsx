import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { countLapsedByProperty } from '../../db/reminders';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingButton } from '../../ui/FloatingButton';
import { GroupedList } from '../../ui/GroupedList';
import { Screen } from '../../ui/Screen';
import { TabTitle } from '../../ui/TabTitle';
import { useStackNavigation } from '../navigation/routes';
import { PropertyCard } from './PropertyCard';

export const PropertiesScreen = observer(function PropertiesScreen() {
  const { properties, clock } = useStores();
  const navigation = useStackNavigation();
  const { today } = clock;
  const lapsed = useLiveQuery(db => countLapsedByProperty(db, today), [today]);
  return (
    <Screen scrolls={false}>
      <GroupedList
        items={lapsed && properties.all}
        header={
          <TabTitle title="Properties">
            <IconButton
              label="Search"
              icon={Search}
              onPress={() => navigation.navigate('Search')}
            />
          </TabTitle>
        }
        renderRow={property => (
          <PropertyCard property={property} lapsed={lapsed?.get(property.id)} />
        )}
        empty={
          <EmptyState
            icon={House}
            title="No properties yet"
            message="Tap + to add a house, an apartment or a rental unit."
          />
        }
      />
      <FloatingButton
        label="Add property"
        onPress={() => navigation.navigate('PropertyForm', {})}
      />
    </Screen>
  );
});
