import {updateSearchIndex} from '@/database/search/updateSearchIndex';

import {type RecordStorage, removeJournalledFiles} from './mediaFiles';

/** Does the work that database triggers queued during a write. Never rejects. */
export async function finishWrite(storage: RecordStorage): Promise<void> {
  await removeJournalledFiles(storage, 'released');
  await updateSearchIndex(storage.db);
}
