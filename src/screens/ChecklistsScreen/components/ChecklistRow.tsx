import {AppText} from '@/components/AppText';
import {ListRow} from '@/components/ListRow';
import {RunButton} from '@/components/checklists/RunButton';
import type {ChecklistSummary} from '@/database/checklists';
import {formatCalendarDay, getCalendarDay} from '@/models/calendarDay';
import {formatCount} from '@/models/displayText';
import {useAppNavigation} from '@/navigation/useAppNavigation';

function formatLastRun({unfinishedRunCount, lastFinishedAt}: ChecklistSummary) {
  if (unfinishedRunCount > 0) {
    return 'In progress';
  }
  return lastFinishedAt === null
    ? 'Not run yet'
    : `Last run ${formatCalendarDay(getCalendarDay(lastFinishedAt))}`;
}

interface ChecklistRowProps {
  checklist: ChecklistSummary;
  homeName: string | undefined;
}

export function ChecklistRow({checklist, homeName}: ChecklistRowProps) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      testID="checklist-row"
      title={checklist.title}
      subtitle={homeName}
      onPress={() =>
        navigation.navigate('ChecklistDetail', {checklistId: checklist.id})
      }
      accessory={
        checklist.itemCount > 0 && (
          <RunButton
            checklist={checklist}
            hasUnfinishedRun={checklist.unfinishedRunCount > 0}
            isInRow
          />
        )
      }>
      <AppText className="text-detail text-muted">
        {formatCount(checklist.itemCount, 'item')} · {formatLastRun(checklist)}
      </AppText>
    </ListRow>
  );
}
