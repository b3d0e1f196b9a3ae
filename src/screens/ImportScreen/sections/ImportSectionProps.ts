import type {Transfer} from '@/modals/handoff/useTransfer';
import type {Home} from '@/models/rows';

import type {SourceFile} from '../useSourceFile';

export interface ImportSectionProps<Content> {
  file: SourceFile;
  content: Content;
  storedHomes: Home[];
  transfer: Transfer;
}
