import {z} from 'zod';

import {requireText} from '../fields';
import {type HomeObject, type Task, taskFieldsSchema} from '../rows';

const savedFieldsSchema = taskFieldsSchema.omit({
  id: true,
  status: true,
  notifyId: true,
});

/** Returns NaN unless `text` is all digits: `Number` alone would accept "1e1" and "0x10". */
function parseWholeNumber(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

/** A one-time task hides the interval fields, so their values are dropped unchecked. */
export const taskFormSchema = z
  .object({
    title: z.string(),
    homeId: z.string(),
    object: z.custom<HomeObject>().nullable(),
    type: taskFieldsSchema.shape.type,
    dueDate: z.string(),
    intervalValue: z.string(),
    intervalUnit: taskFieldsSchema.shape.intervalUnit,
    notes: z.string(),
  })
  .transform(
    ({
      object,
      intervalValue,
      intervalUnit,
      ...fields
    }): z.input<typeof savedFieldsSchema> => ({
      ...fields,
      objectId: object?.id,
      ...(fields.type === 'recurring' && {
        intervalValue: parseWholeNumber(intervalValue),
        intervalUnit,
      }),
    }),
  )
  .pipe(savedFieldsSchema.extend({title: requireText('Enter a title.')}));

export type TaskFormValues = z.input<typeof taskFormSchema>;
export type TaskFields = z.output<typeof taskFormSchema>;

export function createTaskFormValues(
  task: Pick<Task, 'homeId' | 'dueDate'> & Partial<Task>,
  object: HomeObject | null,
): TaskFormValues {
  return {
    title: task.title ?? '',
    homeId: task.homeId,
    object,
    type: task.type ?? 'one_time',
    dueDate: task.dueDate,
    intervalValue: String(task.intervalValue ?? 1),
    intervalUnit: task.intervalUnit ?? 'month',
    notes: task.notes ?? '',
  };
}
