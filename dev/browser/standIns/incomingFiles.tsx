import type {IncomingFiles} from '@/ports/incomingFiles';

// NOT_IMPLEMENTED
export const incomingFiles: IncomingFiles = {
  getLaunchFilePath: async () => null,
  addFileListener: () => () => undefined,
};

export function IncomingFileControl() {
  return null;
}
