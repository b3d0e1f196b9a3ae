import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';

import {AppText} from '@/components/AppText';
import {TextField} from '@/components/form/TextField';
import {Sheet} from '@/components/Sheet';
import type {HomeWithZoneCount} from '@/database/homes';
import {deleteRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {useFormSubmit} from '@/modals/forms/useFormSubmit';
import {formatCount} from '@/models/displayText';
import {isSameName} from '@/models/homeNames';

interface DeleteHomeSheetProps {
  home: HomeWithZoneCount;
  /** Receives true once the home is deleted. */
  onClose: CloseSheet<boolean>;
}

function createConfirmationSchema(name: string) {
  return z.object({
    typedName: z
      .string()
      .refine(
        text => isSameName(text, name),
        `That is not this home’s name. Type “${name}”.`,
      ),
  });
}

/** Not a FormSheet: the typed name is not data, so dismissing needs no confirmation. */
export function DeleteHomeSheet({home, onClose}: DeleteHomeSheetProps) {
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(createConfirmationSchema(home.name)),
    defaultValues: {typedName: ''},
  });
  const {submitForm, footer} = useFormSubmit(
    {
      form,
      submitLabel: 'Delete',
      isDestructive: true,
      onSave: () => commitWrite(({db}) => deleteRow(db, 'homes', home.id)),
    },
    () => onClose(true),
  );
  const contents =
    home.zoneCount > 0
      ? `its ${formatCount(home.zoneCount, 'zone')} and all its photos, objects, tasks and checklists`
      : 'the home and any tasks and checklists in it';
  return (
    <Sheet title={`Delete “${home.name}”?`} onDismiss={onClose} footer={footer}>
      <FormProvider {...form}>
        <View className="gap-4 px-5">
          <AppText className="text-muted">
            This deletes {contents}. You cannot undo this.
          </AppText>
          <TextField
            name="typedName"
            label="Type the home’s name to confirm"
            autoFocus
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </View>
      </FormProvider>
    </Sheet>
  );
}
