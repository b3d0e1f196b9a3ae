import {z} from 'zod';

import {createSnapshot} from '../checklists/runs';
import {groupByKey} from '../collections';
import {instantSchema} from '../fields';
import {
  HOME_TABLE_NAMES,
  type HomeRecord,
  type HomeTableName,
  ROW_SCHEMAS,
} from '../homeRecord';
import {
  type ChecklistRun,
  homeSchema,
  taskFieldsSchema,
  taskIntervalCheck,
} from '../rows';
import {checkIntegrity, describeRow} from './integrity';
import {checkLimit} from './limits';
import {createRecord} from './references';
import {
  parseOrRefuse,
  parseVersionedJson,
  serializeVersionedJson,
} from './versionedJson';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const PACKAGE_EXTENSION = '.homesys';

export interface Manifest {
  exportedAt: string;
  record: HomeRecord;
}

const tableSchema = z.array(z.unknown()).nullish();

// Rows are parsed later, one at a time, so that the row limit or the first bad row ends the work.
const manifestSchema = z.object({
  exportedAt: instantSchema,
  home: homeSchema,
  ...(Object.fromEntries(
    HOME_TABLE_NAMES.map(table => [table, tableSchema]),
  ) as Record<HomeTableName, typeof tableSchema>),
});

const MANIFEST_ROW_SCHEMAS = {
  ...ROW_SCHEMAS,
  // The sender's reminder id means nothing on this phone, whatever its type.
  tasks: taskFieldsSchema
    .extend({notifyId: z.null().catch(null)})
    .check(taskIntervalCheck),
};

export function checkRowLimit(tables: {
  [Name in HomeTableName]?: unknown[] | null;
}): void {
  const rowCount = HOME_TABLE_NAMES.reduce(
    (total, table) => total + (tables[table]?.length ?? 0),
    0,
  );
  checkLimit('rows', rowCount);
}

/** Gives each finished run that has no `items` a snapshot of its checklist. */
function deriveRunItems(record: HomeRecord): ChecklistRun[] {
  const itemsByChecklistId = groupByKey(
    [...record.checklistItems].sort(
      (left, right) => left.sortIndex - right.sortIndex,
    ),
    item => item.checklistId,
  );
  let derivedItemCount = 0;
  return record.checklistRuns.map(run => {
    if (run.finishedAt === null || run.items !== null) {
      return run;
    }
    const items = itemsByChecklistId.get(run.checklistId) ?? [];
    // Runs times items can be far larger than the manifest itself.
    derivedItemCount += items.length;
    checkLimit('rows', derivedItemCount);
    return {...run, items: createSnapshot(run.checkedItemIds, items)};
  });
}

export function parseManifest(text: string): Manifest {
  const manifest = parseVersionedJson(manifestSchema, text, MANIFEST_FILE_NAME);
  checkRowLimit(manifest);
  const record = createRecord(manifest.home, table =>
    (manifest[table] ?? []).map((row, rowIndex) =>
      parseOrRefuse(
        MANIFEST_ROW_SCHEMAS[table],
        row,
        describeRow(table, rowIndex),
      ),
    ),
  );
  checkIntegrity(record);
  return {
    exportedAt: manifest.exportedAt,
    record: {...record, checklistRuns: deriveRunItems(record)},
  };
}

export function serializeManifest(
  record: HomeRecord,
  exportedAt: Date,
): string {
  const tasks = record.tasks.map(({notifyId, ...task}) => task);
  return serializeVersionedJson({...record, tasks}, exportedAt);
}
