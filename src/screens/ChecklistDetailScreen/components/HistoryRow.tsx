import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {formatInstant} from '@/models/calendarDay';
import {
  type FinishedRun,
  formatRunProgress,
  getRunItems,
} from '@/models/checklists/runs';
import type {ChecklistItem} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface HistoryRowProps {
  run: FinishedRun;
  currentItems: readonly ChecklistItem[];
}

export function HistoryRow({run, currentItems}: HistoryRowProps) {
  const navigation = useAppNavigation();
  const runItems = getRunItems(run, currentItems);
  return (
    <ListRow
      title={formatInstant(run.finishedAt)}
      subtitle={formatRunProgress(runItems)}
      leading={
        runItems.every(item => item.checked) ? (
          <IconTile icon={CircleCheck} color="success" />
        ) : (
          <IconTile icon={CircleDashed} />
        )
      }
      onPress={() => navigation.navigate('ChecklistRun', {runId: run.id})}
    />
  );
}
