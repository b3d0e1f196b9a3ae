import {entitlementSchema} from '@/models/entitlement';
import {
  deviceBackupChoiceSchema,
  navStateSchema,
  unitSystemSchema,
} from '@/models/settings';

import {createStoredAtom} from './createStoredAtom';

export const navStateAtom = createStoredAtom(
  'navState',
  navStateSchema.nullable(),
  null,
);

export const entitlementAtom = createStoredAtom(
  'entitlement',
  entitlementSchema.nullable(),
  null,
);

/** Null follows the phone's region. */
export const unitSystemAtom = createStoredAtom(
  'unitSystem',
  unitSystemSchema.nullable(),
  null,
);

export const deviceBackupChoiceAtom = createStoredAtom(
  'deviceBackupChoice',
  deviceBackupChoiceSchema,
  'undecided',
);
