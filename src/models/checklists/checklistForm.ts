import {z} from 'zod';

import {idSchema, requireText, textSchema} from '../fields';
import {createId} from '../ids';
import type {HomeObject} from '../rows';

const itemDraftSchema = z.object({
  // useFieldArray overwrites a property named `id`.
  itemId: idSchema,
  text: textSchema,
  object: z.custom<HomeObject>().nullable(),
});

export type ItemDraft = z.input<typeof itemDraftSchema>;

/** A blank item takes the name of its object, or is dropped if it has none. */
function convertDrafts(drafts: ItemDraft[]) {
  return drafts
    .map(({itemId, text, object}) => ({
      id: itemId,
      text: text || (object?.name ?? ''),
      objectId: object?.id ?? null,
    }))
    .filter(item => item.text !== '');
}

export const checklistFormSchema = z.object({
  title: requireText('Enter a title.'),
  homeId: idSchema,
  items: z.array(itemDraftSchema).transform(convertDrafts),
});

export type ChecklistFormValues = z.input<typeof checklistFormSchema>;
export type ChecklistFields = z.output<typeof checklistFormSchema>;

export function createItemDraft(text = ''): ItemDraft {
  return {itemId: createId(), text, object: null};
}

/** Splits pasted text into one line for each item. Blank lines between items are skipped. */
export function splitItemLines(text: string): string[] {
  return text.split(/[\r\n\u2028\u2029]\s*/);
}
