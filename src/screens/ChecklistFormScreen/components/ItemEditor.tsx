import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {LinkedObjectLabel} from '@/components/checklists/LinkedObjectLabel';
import {Input} from '@/components/form/Input';
import {IconButton} from '@/components/IconButton';
import {usePickObject} from '@/modals/objectPicker/usePickObject';
import {type MenuAction, useActionMenu} from '@/modals/useActionMenu';
import {
  type ChecklistFormValues,
  splitItemLines,
} from '@/models/checklists/checklistForm';
import type {HomeObject} from '@/models/rows';

interface ItemEditorProps {
  index: number;
  label: string;
  onInsertBelow(texts: string[]): void;
  onRemove(): void;
}

export function ItemEditor({
  index,
  label,
  onInsertBelow,
  onRemove,
}: ItemEditorProps) {
  const {control, getValues, setValue} = useFormContext<ChecklistFormValues>();
  const {field} = useController({control, name: `items.${index}.text`});
  const object = useWatch({control, name: `items.${index}.object`});
  const pickObject = usePickObject();
  const showMenu = useActionMenu();

  function handleTextChange(text: string) {
    const [firstLine, ...otherLines] = splitItemLines(text);
    field.onChange(firstLine);
    if (otherLines.length > 0) {
      onInsertBelow(otherLines);
    }
  }

  function setObject(newObject: HomeObject | null) {
    setValue(`items.${index}.object`, newObject, {shouldDirty: true});
  }

  async function chooseObject() {
    const pickedObject = await pickObject({
      title: 'Choose an object',
      homeId: getValues('homeId'),
    });
    if (pickedObject) {
      setObject(pickedObject);
    }
  }

  function showItemMenu() {
    const objectActions: MenuAction[] = object
      ? [
          {label: 'Change object', icon: Link, onSelect: chooseObject},
          {
            label: 'Unlink object',
            icon: Unlink,
            onSelect: () => setObject(null),
          },
        ]
      : [{label: 'Link object', icon: Link, onSelect: chooseObject}];
    return showMenu(field.value.trim() || label, [
      ...objectActions,
      {
        label: 'Remove item',
        icon: Trash,
        isDestructive: true,
        onSelect: onRemove,
      },
    ]);
  }

  return (
    <View className="flex-row items-center py-1.5 pl-5">
      <View className="flex-1 gap-0.5">
        <Input
          ref={field.ref}
          aria-label={label}
          placeholder={index === 0 ? 'Close the main valve' : undefined}
          value={field.value}
          onChangeText={handleTextChange}
          onBlur={field.onBlur}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          onSubmitEditing={() => onInsertBelow([''])}
          className="min-h-12"
        />
        {object && <LinkedObjectLabel object={object} />}
      </View>
      <IconButton
        label={`Options: ${label}`}
        icon={Ellipsis}
        color="muted"
        onPress={showItemMenu}
      />
    </View>
  );
}
