import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { saveProperty } from '../../actions/properties';
import { PROPERTY_TYPES, propertyForm, propertySchema } from '../../domain/property';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useHeader } from '../navigation/useHeader';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useSchemaForm } from '../shared/useSchemaForm';

export const PropertyFormScreen = observer(function PropertyFormScreen({
  route,
  navigation,
}: ScreenProps<'PropertyForm'>) {
  const { context, platform, properties } = useStores();
  const editedId = route.params.propertyId;
  const [propertyId] = useState(() => editedId ?? context.device.newId());
  const { form, submit } = useSchemaForm({
    schema: propertySchema,
    initial: propertyForm(properties.find(editedId)),
    save: values => saveProperty(context, propertyId, values),
    onSaved() {
      allowLeaving();
      platform.toasts.show('Property saved', 'done');
      if (editedId) navigation.goBack();
      else navigation.replace('Property', { propertyId });
    },
  });
  const { control, formState } = form;
  const allowLeaving = useLeaveGuard(formState.isDirty);
  useHeader(editedId ? 'Edit property' : 'New property');

  return (
    <Screen footer={<Button label="Save" onPress={submit} />}>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Home or Unit 2B"
        autoCapitalize="words"
      />
      <ChoiceField control={control} name="type" label="Type" options={PROPERTY_TYPES} />
      <TextField
        control={control}
        name="addressText"
        label="Address"
        hint="Optional"
        autoCapitalize="words"
      />
      <TextField control={control} name="notes" label="Notes" hint="Optional" multiline />
    </Screen>
  );
});
