import { currentTime } from '../../../actions/current';
import { KINDS, type LogRecord, type RecordForm, type RecordType } from '../../../domain/records';
import type { FormDefaults } from '../../../domain/records/base';
import type { Draft } from '../../../domain/records/draft';
import { useStores } from '../../../stores/useStores';
import { useStackNavigation } from '../../navigation/routes';

/** The ways a record's form opens, each with what it starts from. */
export function useOpenForm() {
  const { context, clock, settings, properties } = useStores();
  const navigation = useStackNavigation();

  const defaults = (): FormDefaults => ({
    now: currentTime(context.device),
    currency: settings.values.currency,
    decimalSeparator: clock.locale.decimalSeparator,
  });
  const open = (draft: Omit<Draft, 'id'>, id = context.device.newId()) => {
    // A double tap must not stack two forms.
    if (navigation.isFocused()) navigation.navigate('RecordForm', { draft: { id, ...draft } });
  };

  return {
    /** Without `propertyId` the form asks for the property, unless there is only one. */
    add<Type extends RecordType>(
      type: Type,
      propertyId?: string,
      start?: Partial<RecordForm<Type>>,
    ) {
      const onlyId = properties.all.length === 1 ? properties.all[0]?.id : undefined;
      const base = { propertyId: propertyId ?? onlyId ?? '', photos: [] };
      open({
        type,
        purpose: 'new',
        form: { ...KINDS[type].blankForm(defaults()), ...base, ...start },
      });
    },

    edit(record: LogRecord) {
      const { id, type, propertyId, photos } = record;
      const form = { ...KINDS[type].toForm(record, defaults()), propertyId, photos };
      open({ type, purpose: 'edit', form }, id);
    },

    followUp(record: LogRecord) {
      const { id, type, propertyId } = record;
      const fields = KINDS[type].reminder?.followUpForm(record, defaults());
      if (!fields) return;
      open({
        type,
        purpose: 'followUp',
        form: { ...fields, propertyId, photos: [] },
        followsId: id,
      });
    },

    copy(record: LogRecord<'treatment'>, to: { propertyId: string; roomIds: string[] }) {
      const form = { ...KINDS.treatment.toForm(record, defaults()), ...to, photos: [] };
      open({ type: record.type, purpose: 'copy', form });
    },
  };
}
