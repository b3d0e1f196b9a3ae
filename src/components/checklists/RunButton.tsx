import Play from 'lucide-react-native/icons/play';

import {Button} from '@/components/Button';
import {startOrResumeRun} from '@/database/checklistRuns';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import type {Checklist} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface RunButtonProps {
  checklist: Checklist;
  hasUnfinishedRun: boolean;
  /** In a row the button is compact, and its accessible name includes the title. */
  isInRow?: boolean;
}

export function RunButton({
  checklist,
  hasUnfinishedRun,
  isInRow,
}: RunButtonProps) {
  const navigation = useAppNavigation();
  const commitWrite = useCommitWrite();
  const label = hasUnfinishedRun ? 'Resume' : 'Run';

  async function openRun() {
    const runId = await commitWrite(({db, clock}) =>
      startOrResumeRun(db, checklist.id, clock.getNow()),
    );
    navigation.navigate('ChecklistRun', {runId});
  }

  return (
    <Button
      label={label}
      aria-label={isInRow ? `${label}: ${checklist.title}` : label}
      icon={Play}
      variant={isInRow ? 'secondary' : 'primary'}
      isCompact={isInRow}
      className={isInRow ? 'ml-1 mr-2' : undefined}
      onPress={openRun}
    />
  );
}
