import { givenValueSchema, type GivenField } from '../../../domain/importing/choices';
import { FIELDS } from '../../../domain/importing/fields';
import { PESTS } from '../../../domain/pests';
import { DEFAULT_ROOMS } from '../../../domain/room';
import { useStores } from '../../../stores/useStores';
import { useSheets } from '../../../ui/sheets/useSheets';
import { NameForm } from '../../shared/NameForm';

/** Gives the chosen or typed name, an empty one to take it back, or undefined if dismissed. */
export function useGivenValueSheet(sheetName: string) {
  const { properties } = useStores();
  const sheets = useSheets();
  return async (field: GivenField, current = '') => {
    const { label: title } = FIELDS[field];
    const known = {
      // A workbook often has a sheet for each property.
      property: [sheetName, ...properties.all.map(property => property.name)],
      room: DEFAULT_ROOMS,
      pest: PESTS,
    }[field];
    const names = [...new Set([...known, current])].filter(Boolean);
    const chosen = await sheets.choose<string | null>({
      title,
      options: [
        { value: null, label: field === 'property' ? 'New property…' : 'Other…' },
        ...names.map(name => ({ value: name, label: name })),
        ...(current ? [{ value: '', label: 'None' }] : []),
      ],
      current: { value: current },
    });
    if (chosen?.value !== null) return chosen?.value;
    return sheets.show<string>(title, close => (
      <NameForm
        label="Name"
        submitLabel="Use this name"
        schema={givenValueSchema}
        initial={{ name: '' }}
        save={async ({ name }) => void close(name.trim())}
      />
    ));
  };
}
