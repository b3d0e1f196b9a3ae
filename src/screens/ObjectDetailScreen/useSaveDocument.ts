import type {attachFile} from '@/features/documents/attachDocument';
import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useServices} from '@/hooks/useServices';
import {useConfirmRetry} from '@/modals/useConfirmRetry';
import {UserFacingError} from '@/models/errors';
import type {ObjectDocument} from '@/models/rows';
import type {PickedFile} from '@/ports/pickers';

/**
 * The returned function attaches `source`, offers a retry after a failed write,
 * and then removes the temporary file. It resolves with null if the user discards it.
 */
export function useSaveDocument(objectId: string) {
  const services = useServices();
  const commitWrite = useCommitWrite();
  const confirmRetry = useConfirmRetry();

  async function writeWithRetry(
    writeDocument: () => Promise<ObjectDocument>,
  ): Promise<ObjectDocument | null> {
    try {
      return await commitWrite(writeDocument);
    } catch (error) {
      // An empty or unreadable source would fail again.
      if (error instanceof UserFacingError) {
        throw error;
      }
      const shouldRetry = await confirmRetry('The document could not be saved');
      return shouldRetry ? writeWithRetry(writeDocument) : null;
    }
  }

  return (source: PickedFile, attachSource: typeof attachFile) =>
    writeWithRetry(() => attachSource(services, objectId, source)).finally(() =>
      discardTemporaryPath(services.files, source.path),
    );
}
