import { observer } from 'mobx-react-lite';
import { FormProvider } from 'react-hook-form';
import type { OpenDraft } from '../../../actions/openDraft';
import { KINDS } from '../../../domain/records';
import { useStores } from '../../../stores/useStores';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useHeader } from '../../navigation/useHeader';
import { PropertyField } from '../../shared/PropertyField';
import { useAction } from '../../shared/useAction';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useSchemaForm } from '../../shared/useSchemaForm';
import { KIND_LOOKS } from '../kindLooks';
import { useDraft, WhileAddingPhotosContext } from './useDraft';
import { useSaveAsking } from './useSaveAsking';

const TITLE_VERBS = { new: 'New', edit: 'Edit', followUp: 'Next', copy: 'Copy' };

export const RecordFormScreen = observer(function RecordFormScreen({
  route,
  navigation,
}: ScreenProps<'RecordForm'>) {
  const { draft, recovered = false } = route.params;
  const { platform, properties } = useStores();
  const { label, schema } = KINDS[draft.type];
  const { Fields } = KIND_LOOKS[draft.type];
  const saveAsking = useSaveAsking();

  const { form, submit } = useSchemaForm({
    schema,
    initial: draft.form,
    save: async () => saveAsking({ ...draft, form: await openDraft.finishedForm() }),
    onSaved() {
      allowLeaving();
      platform.toasts.show(`${label} saved`, 'done');
      if (draft.purpose === 'copy') navigation.replace('Record', { recordId: draft.id });
      else navigation.goBack();
    },
  });
  const hasChanges = form.formState.isDirty || recovered;
  const openDraft: OpenDraft = useDraft(draft, form.getValues, hasChanges);
  const close = useAction('Draft not removed', () => openDraft.close());
  const allowLeaving = useLeaveGuard(hasChanges, () => close.run());
  useHeader(`${TITLE_VERBS[draft.purpose]} ${label.toLowerCase()}`);

  const canChooseProperty = ['new', 'copy'].includes(draft.purpose) && properties.all.length > 1;
  const clearRooms = () => 'roomIds' in draft.form && form.setValue('roomIds', []);

  return (
    <Screen footer={<Button label="Save" onPress={submit} />}>
      <FormProvider {...form}>
        <WhileAddingPhotosContext value={openDraft.whileAddingPhotos}>
          {canChooseProperty && (
            <PropertyField control={form.control} name="propertyId" onChanged={clearRooms} />
          )}
          <Fields />
        </WhileAddingPhotosContext>
      </FormProvider>
    </Screen>
  );
});
