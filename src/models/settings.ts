import {z} from 'zod';

import {idSchema} from './fields';

export const unitSystemSchema = z.enum(['metric', 'us']);
export type UnitSystem = z.output<typeof unitSystemSchema>;

export const deviceBackupChoiceSchema = z.enum([
  'undecided',
  'included',
  'excluded',
]);
export type DeviceBackupChoice = z.output<typeof deviceBackupChoiceSchema>;

/** The location that the app reopens on launch. */
export const navStateSchema = z.object({
  homeId: idSchema,
  /** From the top level down to the open zone; ancestors are the fallback for a deleted zone. */
  zoneIds: z.array(idSchema),
  photoId: idSchema.nullable(),
});
export type NavState = z.output<typeof navStateSchema>;
