import {atom} from 'jotai';
import type {z} from 'zod';

import type {KeyValueStore} from '@/ports/keyValueStore';

/** Set by App before the first read of a stored atom. */
export const keyValueStoreAtom = atom<KeyValueStore | null>(null);

function requireStore(store: KeyValueStore | null): KeyValueStore {
  if (!store) {
    throw new Error('keyValueStoreAtom was read before it was set');
  }
  return store;
}

/** An atom persisted under `key`. A stored value that fails `schema` reads as `defaultValue`. */
export function createStoredAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
) {
  const writtenJsonAtom = atom<string | undefined>(undefined);
  return atom(
    (get): Value => {
      const json =
        get(writtenJsonAtom) ??
        requireStore(get(keyValueStoreAtom)).getString(key);
      try {
        return json === undefined
          ? defaultValue
          : schema.parse(JSON.parse(json));
      } catch {
        return defaultValue;
      }
    },
    (get, set, value: Value) => {
      const json = JSON.stringify(value);
      requireStore(get(keyValueStoreAtom)).setString(key, json);
      set(writtenJsonAtom, json);
    },
  );
}
