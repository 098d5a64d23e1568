import Building from 'lucide-react-native/icons/building';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, View } from 'react-native';
import type { Lapsed } from '../../db/reminders';
import { describeProperty, type Property } from '../../domain/property';
import { counted } from '../../domain/text';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { RowFrame } from '../../ui/Row';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useStackNavigation } from '../navigation/routes';
import { usePropertyMenu } from './usePropertyMenu';

const ICONS = { house: House, apartment: Building, rentalUnit: KeyRound, other: Warehouse };

export function PropertyCard({ property, lapsed }: { property: Property; lapsed?: Lapsed }) {
  const navigation = useStackNavigation();
  const { showMenu, askToDelete } = usePropertyMenu();
  const { overdue = 0, expired = 0 } = lapsed ?? {};
  return (
    <SwipeToDelete onDelete={() => askToDelete(property)}>
      <View style={styles.card}>
        <View style={styles.main}>
          <RowFrame
            leading={<IconTile glyph={ICONS[property.type]} size={44} />}
            onPress={() => navigation.navigate('Property', { propertyId: property.id })}
          >
            <Text variant="strong">{property.name}</Text>
            <Hint numberOfLines={1}>{describeProperty(property)}</Hint>
            <Inline gap="xs" style={styles.badges}>
              {overdue > 0 && <Badge tone="danger" text={`${overdue} overdue`} />}
              {expired > 0 && (
                <Badge tone="danger" text={`${counted(expired, 'contract')} expired`} />
              )}
              {!lapsed && <Badge tone="neutral" text="0 overdue" />}
            </Inline>
          </RowFrame>
        </View>
        <IconButton
          label={`More actions for ${property.name}`}
          icon={Ellipsis}
          color="muted"
          onPress={() => showMenu(property)}
        />
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  main: { flex: 1 },
  badges: { paddingTop: space.xs },
});
