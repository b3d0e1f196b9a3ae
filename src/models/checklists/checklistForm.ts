import {z} from 'zod';

import {idSchema, requireText, textSchema} from '../fields';
import {createId} from '../ids';
import type {HomeObject} from '../rows';

/** Leading bullets, numbers and checkboxes, as in `- [ ] ` or `2. `. */
const LIST_MARKERS = /^\s*(?:(?:[-–*•◦⁃☐]|\d{1,3}[.)]|\[[ xX]\])\s+)+/;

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

/** Splits pasted text into one line for each item, without blank lines or list markers. A single line is unchanged. */
export function splitItemLines(text: string): string[] {
  const lines = text.split(/[\r\n\u2028\u2029]\s*/);
  return lines.length === 1
    ? lines
    : lines.map(line => line.replace(LIST_MARKERS, ''));
}
