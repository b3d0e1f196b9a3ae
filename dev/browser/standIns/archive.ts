import type {Archive} from '@/ports/archive';

export const archive: Archive = {
  zipDirectory: () => Promise.reject(new Error('NOT_IMPLEMENTED')),
};
