import {z} from 'zod';

import {createStoredAtom} from './createStoredAtom';

/** The "Prepared by" of the last export, which the next one suggests. */
export const preparedByAtom = createStoredAtom(
  'preparedBy',
  z.string().nullable(),
  null,
);
