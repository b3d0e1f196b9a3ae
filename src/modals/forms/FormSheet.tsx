import type {ReactNode} from 'react';
import {type FieldValues, FormProvider} from 'react-hook-form';
import {View} from 'react-native';

import {Sheet} from '@/components/Sheet';
import type {CloseSheet} from '@/hooks/usePresentSheet';

import {useConfirmDiscard} from './useConfirmDiscard';
import {type FormProps, useFormSubmit} from './useFormSubmit';

interface FormSheetProps<
  Input extends FieldValues,
  Output,
  Result,
> extends FormProps<Input, Output, Result> {
  title: string;
  /** Receives the result of `onSave`, or nothing when the sheet is dismissed. */
  onClose: CloseSheet<Result>;
  /** As a function, receives `submitForm` for a field's Return key. */
  children: ReactNode | ((submitForm: () => void) => ReactNode);
}

export function FormSheet<Input extends FieldValues, Output, Result>({
  title,
  onClose,
  children,
  ...formProps
}: FormSheetProps<Input, Output, Result>) {
  const confirmDiscard = useConfirmDiscard();
  const {submitForm, footer} = useFormSubmit(formProps, onClose);
  const {isDirty} = formProps.form.formState;

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onDismiss={handleDismiss} footer={footer}>
      <FormProvider {...formProps.form}>
        <View className="gap-4 px-5 pt-1">
          {typeof children === 'function' ? children(submitForm) : children}
        </View>
      </FormProvider>
    </Sheet>
  );
}
