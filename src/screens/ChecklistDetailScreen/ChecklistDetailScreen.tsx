import {FlashList} from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';

import {Button} from '@/components/Button';
import {RunButton} from '@/components/checklists/RunButton';
import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import {findChecklistDetails} from '@/database/checklistRuns';
import {deleteRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useConfirm} from '@/modals/useConfirm';
import {isRunFinished} from '@/models/checklists/runs';
import {formatCount} from '@/models/displayText';
import type {RouteProps} from '@/navigation/routes';

import {HistoryRow} from './components/HistoryRow';
import {ItemsSection} from './sections/ItemsSection';

export function ChecklistDetailScreen({
  route,
  navigation,
}: RouteProps<'ChecklistDetail'>) {
  const {checklistId} = route.params;
  const commitWrite = useCommitWrite();
  const confirmAction = useConfirm();
  const details = useDatabaseQuery(['checklistDetails', checklistId], db =>
    findChecklistDetails(db, checklistId),
  );
  if (!details) {
    return <UnavailableScreen data={details} noun="checklist" />;
  }
  const {checklist, items, runs} = details;
  const finishedRuns = runs.filter(isRunFinished);
  const openForm = () => navigation.navigate('ChecklistForm', {checklistId});

  async function deleteChecklist() {
    const isConfirmed = await confirmAction({
      title: `Delete “${checklist.title}”?`,
      message:
        finishedRuns.length === 0
          ? 'The checklist and its items will be deleted.'
          : `The checklist, its items and its history of ${formatCount(finishedRuns.length, 'run')} will be deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await commitWrite(({db}) => deleteRow(db, 'checklists', checklistId));
    }
  }

  return (
    <Screen
      title="Checklist"
      isScrollable={false}
      headerActions={
        <>
          <IconButton label="Edit checklist" icon={Pencil} onPress={openForm} />
          <IconButton
            label="Delete checklist"
            icon={Trash}
            onPress={deleteChecklist}
          />
        </>
      }
      footer={
        items.length === 0 ? (
          <Button label="Add items" icon={Plus} onPress={openForm} />
        ) : (
          <RunButton
            checklist={checklist}
            hasUnfinishedRun={finishedRuns.length < runs.length}
          />
        )
      }>
      <FlashList
        data={finishedRuns}
        drawDistance={LIST_DRAW_DISTANCE}
        keyExtractor={run => run.id}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: run}) => (
          <HistoryRow run={run} currentItems={items} />
        )}
        ListHeaderComponent={
          <>
            <ItemsSection checklist={checklist} items={items} />
            <SectionHeader
              title="History"
              hint={
                finishedRuns.length === 0
                  ? 'Each run that you finish is kept here.'
                  : undefined
              }
            />
          </>
        }
      />
    </Screen>
  );
}
