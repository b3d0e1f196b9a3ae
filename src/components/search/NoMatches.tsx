import SearchX from 'lucide-react-native/icons/search-x';

import {EmptyState} from '@/components/EmptyState';
import {SectionHeader} from '@/components/SectionHeader';
import {useAnnouncement} from '@/hooks/useAnnouncement';

const TITLE = 'No matches';
const MESSAGE =
  'Check the spelling, or try fewer words or the label on the object.';

/** The compact form leaves room for content below it while the keyboard is open. */
export function NoMatches({isCompact}: {isCompact?: boolean}) {
  useAnnouncement(TITLE);
  return isCompact ? (
    <SectionHeader title={TITLE} hint={MESSAGE} isFirst />
  ) : (
    <EmptyState icon={SearchX} title={TITLE} message={MESSAGE} />
  );
}
