import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';

import type {Choice} from '@/components/ChoiceChips';
import {ChoiceField} from '@/components/form/ChoiceField';
import {DateField} from '@/components/form/DateField';
import {PickerField} from '@/components/form/PickerField';
import {TextField} from '@/components/form/TextField';
import {createTask, updateTask} from '@/database/tasks';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {usePermission} from '@/hooks/usePermission';
import {useToast} from '@/hooks/useToast';
import {FormScreen} from '@/modals/forms/FormScreen';
import {HomeField} from '@/modals/forms/HomeField';
import {usePickObject} from '@/modals/objectPicker/usePickObject';
import {formatCalendarDay} from '@/models/calendarDay';
import type {HomeObject, TaskType} from '@/models/rows';
import {
  type TaskFields,
  taskFormSchema,
  type TaskFormValues,
} from '@/models/tasks/taskForm';

import {IntervalField} from '../components/IntervalField';

const TYPE_CHOICES: Choice<TaskType>[] = [
  {value: 'one_time', label: 'One-time'},
  {value: 'recurring', label: 'Recurring'},
];

interface TaskFormProps {
  /** Undefined for a new task. */
  taskId: string | undefined;
  initialValues: TaskFormValues;
}

export function TaskForm({taskId, initialValues}: TaskFormProps) {
  const commitWrite = useCommitWrite();
  const pickObject = usePickObject();
  const {requestAccess} = usePermission('notifications');
  const {showToast} = useToast();
  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: initialValues,
  });
  const [homeId, object, type] = useWatch({
    control: form.control,
    name: ['homeId', 'object', 'type'],
  });
  const isNew = taskId === undefined;

  function setObject(newObject: HomeObject | null) {
    form.setValue('object', newObject, {shouldDirty: true});
  }

  async function chooseObject() {
    const pickedObject = await pickObject({title: 'Choose an object', homeId});
    if (pickedObject) {
      setObject(pickedObject);
    }
  }

  async function saveTask(fields: TaskFields) {
    await commitWrite(({db}) =>
      isNew ? createTask(db, fields) : updateTask(db, taskId, fields),
    );
    if (isNew) {
      // Its row may be far down the list.
      showToast(`Task added, due ${formatCalendarDay(fields.dueDate)}.`);
    }
    // The task is saved, so a failed request must not fail the form. The Tasks banner offers it again.
    requestAccess().catch(() => undefined);
  }

  return (
    <FormScreen
      title={isNew ? 'New task' : 'Edit task'}
      form={form}
      onSave={saveTask}>
      <TextField
        name="title"
        label="Title"
        placeholder="Replace the filter"
        autoFocus={isNew}
        returnKeyType="done"
      />
      <HomeField
        hint={object ? 'Changing the home clears the object.' : undefined}
        onHomeChange={() => setObject(null)}
      />
      <PickerField
        label="Object"
        valueText={object?.name ?? 'None'}
        hint="Optional. Completing the task adds to its service log."
        onPress={chooseObject}
        onClear={object ? () => setObject(null) : undefined}
      />
      <DateField name="dueDate" label="Due date" />
      <ChoiceField name="type" label="Type" choices={TYPE_CHOICES} />
      {type === 'recurring' && <IntervalField />}
      <TextField name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
