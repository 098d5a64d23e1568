import { listPests } from '../../db/records';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { FilterChip, withAll } from '../../ui/FilterChip';

interface Props {
  propertyId: string | undefined;
  value: string | undefined;
  onChange: (pestType: string | undefined) => void;
}

/** Narrows a screen to one of the pests that its records name. */
export function PestChip({ propertyId, value, onChange }: Props) {
  const pests = useLiveQuery(db => listPests(db, propertyId), [propertyId]) ?? [];
  // The chosen pest stays listed after its last record is gone, so the chip still names it.
  const names = value && !pests.includes(value) ? [...pests, value] : pests;
  const options = names.map(pest => ({ value: pest, label: pest }));
  return (
    <FilterChip title="Pest" options={withAll('All pests', options)} {...{ value, onChange }} />
  );
}
