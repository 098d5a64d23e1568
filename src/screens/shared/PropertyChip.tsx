import { observer } from 'mobx-react-lite';
import { useStores } from '../../stores/useStores';
import { FilterChip, withAll } from '../../ui/FilterChip';

interface Props {
  value: string | undefined;
  onChange: (propertyId: string | undefined) => void;
}

/** Narrows a screen to one property, or to none. */
export const PropertyChip = observer(function PropertyChip(props: Props) {
  const { options } = useStores().properties;
  return <FilterChip title="Property" options={withAll('All properties', options)} {...props} />;
});
