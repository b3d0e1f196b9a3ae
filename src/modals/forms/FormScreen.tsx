import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {type FieldValues, FormProvider} from 'react-hook-form';
import {View} from 'react-native';

import {Screen} from '@/components/Screen';

import {type FormProps, useFormSubmit} from './useFormSubmit';
import {useUnsavedChangesGuard} from './useUnsavedChangesGuard';

interface FormScreenProps<
  Input extends FieldValues,
  Output,
  Result,
> extends FormProps<Input, Output, Result> {
  title: string;
  /** Leaves the screen after a save. Defaults to going back. */
  onSaved?(result: Result): void;
  /** False when the content scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output, Result>({
  title,
  onSaved,
  isScrollable = true,
  children,
  ...formProps
}: FormScreenProps<Input, Output, Result>) {
  const navigation = useNavigation();
  const releaseGuard = useUnsavedChangesGuard(formProps.form.formState.isDirty);
  const {footer} = useFormSubmit(formProps, result => {
    releaseGuard();
    if (onSaved) {
      onSaved(result);
    } else {
      navigation.goBack();
    }
  });
  return (
    <Screen
      title={title}
      exitButton="close"
      isScrollable={isScrollable}
      footer={footer}>
      <FormProvider {...formProps.form}>
        {isScrollable ? (
          <View className="gap-5 px-5 pt-2">{children}</View>
        ) : (
          children
        )}
      </FormProvider>
    </Screen>
  );
}
