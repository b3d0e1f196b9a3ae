import {zodResolver} from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import {useFieldArray, useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {TextField} from '@/components/form/TextField';
import {ReorderableList} from '@/components/ReorderableList';
import {SectionHeader} from '@/components/SectionHeader';
import {saveChecklist} from '@/database/checklists';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {FormScreen} from '@/modals/forms/FormScreen';
import {HomeField} from '@/modals/forms/HomeField';
import {
  checklistFormSchema,
  type ChecklistFormValues,
  createItemDraft,
} from '@/models/checklists/checklistForm';
import {createId} from '@/models/ids';

import {ItemEditor} from '../components/ItemEditor';

interface ChecklistFormProps {
  /** Omitted for a new checklist. */
  checklistId?: string;
  initialValues: ChecklistFormValues;
}

function getItemLabel(index: number): string {
  return `Item ${index + 1}`;
}

export function ChecklistForm({
  checklistId,
  initialValues,
}: ChecklistFormProps) {
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(checklistFormSchema),
    defaultValues: initialValues,
  });
  const {fields, insert, move, remove} = useFieldArray({
    control: form.control,
    name: 'items',
  });
  const hasLinkedItem = useWatch({
    control: form.control,
    name: 'items',
    compute: items => items.some(item => item.object !== null),
  });
  const isNew = checklistId === undefined;

  /** Inserts one item for each of `texts`, and focuses the last. */
  function insertItems(index: number, texts: string[]) {
    insert(
      index,
      texts.map(text => createItemDraft(text)),
      {focusName: `items.${index + texts.length - 1}.text`},
    );
  }

  function unlinkObjects() {
    fields.forEach((_, index) =>
      form.setValue(`items.${index}.object`, null, {shouldDirty: true}),
    );
  }

  return (
    <FormScreen
      title={isNew ? 'New checklist' : 'Edit checklist'}
      form={form}
      isScrollable={false}
      onSave={values =>
        commitWrite(({db}) =>
          saveChecklist(db, checklistId ?? createId(), values),
        )
      }>
      <ReorderableList
        items={fields}
        getItemName={(_, index) => getItemLabel(index)}
        onReorder={(_, {fromIndex, toIndex}) => move(fromIndex, toIndex)}
        renderItem={(_, index) => (
          <ItemEditor
            index={index}
            label={getItemLabel(index)}
            onInsertBelow={texts => insertItems(index + 1, texts)}
            onRemove={() => remove(index)}
          />
        )}
        header={
          <>
            <View className="gap-5 px-5 py-2">
              <TextField
                name="title"
                label="Title"
                placeholder="Leaving home"
                autoFocus={isNew}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('items.0.text')}
              />
              <HomeField
                hint={
                  hasLinkedItem
                    ? 'Changing the home unlinks the objects.'
                    : undefined
                }
                onHomeChange={unlinkObjects}
              />
            </View>
            <SectionHeader
              title="Items"
              hint="Return adds an item. Drag handles to reorder."
            />
          </>
        }
        footer={
          <Button
            label="Add item"
            variant="plain"
            icon={Plus}
            className="mb-4 justify-start px-5"
            onPress={() => insertItems(fields.length, [''])}
          />
        }
      />
    </FormScreen>
  );
}
