import { joiResolver } from '@hookform/resolvers/joi';
import type Joi from 'joi';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Invalid, LimitReached, Saved } from '../../actions/changeData';
import { currentFormContext } from '../../actions/current';
import { useStores } from '../../stores/useStores';
import { useUpgradeSheet } from '../premium/useUpgradeSheet';
import { useAction } from './useAction';

interface Options<Form> {
  schema: Joi.ObjectSchema;
  initial: Form;
  /** Gets the text as typed. Gives undefined if there is nothing more to do or say. */
  save: (form: Form) => Promise<Saved | Invalid | LimitReached | undefined>;
  onSaved?: () => void;
}

/** The conventions of every form: check a field when it is left, and never lose what was typed. */
export function useSchemaForm<Form extends FieldValues>(options: Options<Form>) {
  const { device } = useStores().context;
  const showUpgradeSheet = useUpgradeSheet();
  const check = joiResolver(options.schema, { abortEarly: false });
  const form = useForm<Form>({
    mode: 'onTouched',
    defaultValues: options.initial as DefaultValues<Form>,
    resolver: (values, _, fields) => check(values, currentFormContext(device), fields),
  });

  const saveValidForm = async (): Promise<void> => {
    const outcome = await options.save(form.getValues());
    if (outcome?.status === 'saved') options.onSaved?.();
    if (outcome?.status === 'limitReached') await showUpgradeSheet(outcome.limit);
    if (outcome?.status === 'invalid') {
      Object.entries(outcome.errors).forEach(([name, message], index) =>
        form.setError(name as FieldPath<Form>, { message }, { shouldFocus: index === 0 }),
      );
    }
  };
  const submit = useAction('Not saved', () => form.handleSubmit(saveValidForm)());
  return { form, submit: () => submit.run() };
}
