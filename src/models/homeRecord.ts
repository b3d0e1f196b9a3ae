import type {z} from 'zod';

import * as rows from './rows';

/** The tables that belong to a home. Each comes after the tables it references. */
export const ROW_SCHEMAS = {
  zones: rows.zoneSchema,
  photos: rows.photoSchema,
  regions: rows.regionSchema,
  objects: rows.objectSchema,
  pins: rows.pinSchema,
  arAnchors: rows.arAnchorSchema,
  readings: rows.readingSchema,
  connections: rows.connectionSchema,
  documents: rows.documentSchema,
  serviceEntries: rows.serviceEntrySchema,
  tasks: rows.taskSchema,
  checklists: rows.checklistSchema,
  checklistItems: rows.checklistItemSchema,
  checklistRuns: rows.checklistRunSchema,
};

export type HomeTableName = keyof typeof ROW_SCHEMAS;

export const HOME_TABLE_NAMES = Object.keys(ROW_SCHEMAS) as HomeTableName[];

export type HomeRows = {
  [Name in HomeTableName]: z.output<(typeof ROW_SCHEMAS)[Name]>;
};

/** One home with all of its rows. */
export type HomeRecord = {home: rows.Home} & {
  [Name in HomeTableName]: HomeRows[Name][];
};
