import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { search, type SearchHit } from '../../db/search';
import { describeProperty } from '../../domain/property';
import { usePagedQuery } from '../../stores/useLiveQuery';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { space } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { RecordRow } from '../records/RecordRow';

const PROMPT = {
  title: 'Search everything',
  message: 'Type a pest, product, company, room, registration number or any word from a note.',
};
const NO_MATCH = { title: 'Nothing found', message: 'Check the spelling, or try fewer words.' };

function groupTitleOf(hit: SearchHit): string {
  if ('record' in hit) return 'Records';
  return 'room' in hit ? 'Rooms' : 'Properties';
}

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const [text, setText] = useState('');
  const hits = usePagedQuery((db, limit) => search(db, text, limit), [text]);

  const open = (propertyId: string, roomId?: string) => () =>
    navigation.navigate('Property', { propertyId, roomId });
  const renderHit = (hit: SearchHit) => {
    if ('record' in hit) return <RecordRow record={hit.record} withProperty />;
    if ('room' in hit) {
      const { name, propertyName, propertyId } = hit.room;
      return (
        <Row
          icon={DoorOpen}
          label={name}
          detail={propertyName}
          onPress={open(propertyId, hit.id)}
        />
      );
    }
    const { property } = hit;
    return (
      <Row
        icon={House}
        label={property.name}
        detail={describeProperty(property)}
        onPress={open(hit.id)}
      />
    );
  };

  return (
    <Screen scrolls={false}>
      <View style={styles.box}>
        <SearchBox label="Search all properties" value={text} onChange={setText} autoFocus />
      </View>
      <GroupedList
        {...hits}
        groupTitleOf={groupTitleOf}
        renderRow={renderHit}
        empty={<EmptyState icon={Search} {...(text.trim() ? NO_MATCH : PROMPT)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
