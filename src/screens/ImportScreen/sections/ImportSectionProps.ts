import type {Transfer} from '@/modals/handoff/useTransfer';
import type {Home} from '@/models/rows';
import type {RouteParams} from '@/navigation/routes';

export interface ImportSectionProps<Content> {
  file: RouteParams['Import'];
  content: Content;
  storedHomes: Home[];
  transfer: Transfer;
}
