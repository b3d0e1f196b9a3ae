import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from '@/ports/keyValueStore';

import {files} from './files';

// MMKV creates `path` and its parents.
const storage = createMMKV({
  id: 'settings',
  path: `${files.dataDirectory}/settings`,
});

export const keyValueStore: KeyValueStore = {
  getString: key => storage.getString(key),
  setString: (key, value) => storage.set(key, value),
};
