import {useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useAction} from '@/hooks/useAction';
import {describeFailure} from '@/models/errors';

export interface FormProps<Input extends FieldValues, Output, Result> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Receives validated values. A rejection is shown above the button, and the form stays open. */
  onSave(values: Output): Promise<Result>;
}

export function useFormSubmit<Input extends FieldValues, Output, Result>(
  {
    form,
    submitLabel = 'Save',
    isDestructive,
    onSave,
  }: FormProps<Input, Output, Result>,
  onSaved: (result: Result) => void,
) {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function saveValues(values: Output) {
    setFailureMessage(null);
    try {
      onSaved(await onSave(values));
    } catch (error) {
      setFailureMessage(describeFailure(error));
    }
  }

  const submitForm = useAction(() => form.handleSubmit(saveValues)());
  const footer = (
    <>
      {failureMessage !== null && (
        <Notice tone="danger" message={failureMessage} />
      )}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return {submitForm, footer};
}
