import {z} from 'zod';

import {instantSchema, optionalTextSchema} from '../fields';
import {unitSystemSchema} from '../settings';
import {parseVersionedJson} from './versionedJson';

export const BACKUP_INDEX_FILE_NAME = 'backup.json';

// An unreadable setting must never block a restore.
const backupSettingsSchema = z
  .object({
    unitSystem: unitSystemSchema.nullable().catch(null),
    preparedBy: optionalTextSchema.catch(null),
  })
  .catch({unitSystem: null, preparedBy: null});

export type BackupSettings = z.output<typeof backupSettingsSchema>;

const backupIndexSchema = z.object({
  exportedAt: instantSchema,
  settings: backupSettingsSchema,
  /** The name of each home's directory. */
  homes: z.array(z.string()),
});

export function parseBackupIndex(text: string) {
  return parseVersionedJson(backupIndexSchema, text, BACKUP_INDEX_FILE_NAME);
}
