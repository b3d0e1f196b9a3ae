import type {ChecklistItem, ChecklistRun} from '../rows';

export type RunItem = NonNullable<ChecklistRun['items']>[number];

export interface FinishedRun extends ChecklistRun {
  finishedAt: string;
}

export function isRunFinished(run: ChecklistRun): run is FinishedRun {
  return run.finishedAt !== null;
}

export function createSnapshot(
  checkedItemIds: readonly string[],
  items: readonly ChecklistItem[],
): RunItem[] {
  const checkedIds = new Set(checkedItemIds);
  return items.map(({id, text}) => ({text, checked: checkedIds.has(id)}));
}

/** A finished run has a snapshot. An unfinished one follows the checklist's current items. */
export function getRunItems(
  run: ChecklistRun,
  currentItems: readonly ChecklistItem[],
): RunItem[] {
  return isRunFinished(run) && run.items !== null
    ? run.items
    : createSnapshot(run.checkedItemIds, currentItems);
}

export function countCheckedItems(runItems: readonly RunItem[]): number {
  return runItems.filter(item => item.checked).length;
}

export function formatRunProgress(runItems: readonly RunItem[]): string {
  return `${countCheckedItems(runItems)} of ${runItems.length} ticked`;
}
