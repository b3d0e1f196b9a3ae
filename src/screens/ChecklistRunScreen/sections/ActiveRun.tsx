import {FlashList} from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ProgressBar} from '@/components/ProgressBar';
import {Screen} from '@/components/Screen';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import {finishRun, type RunDetails} from '@/database/checklistRuns';
import {deleteRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useToast} from '@/hooks/useToast';
import {useConfirm} from '@/modals/useConfirm';
import {formatInstant} from '@/models/calendarDay';
import {
  countCheckedItems,
  formatRunProgress,
  getRunItems,
} from '@/models/checklists/runs';
import {formatCount} from '@/models/displayText';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {RunItemRow} from '../components/RunItemRow';

export function ActiveRun({checklist, items, run}: RunDetails) {
  const navigation = useAppNavigation();
  const commitWrite = useCommitWrite();
  const confirmAction = useConfirm();
  const {showToast} = useToast();
  const runItems = getRunItems(run, items);
  const checkedCount = countCheckedItems(runItems);
  const uncheckedCount = items.length - checkedCount;

  async function handleFinish() {
    const isConfirmed =
      uncheckedCount === 0 ||
      (await confirmAction({
        title: `Finish with ${formatCount(uncheckedCount, 'item')} not ticked?`,
        message: 'A finished run is kept in the history and cannot be changed.',
        confirmLabel: 'Finish anyway',
        cancelLabel: 'Keep going',
      }));
    if (isConfirmed) {
      await commitWrite(({db, clock}) => finishRun(db, run.id, clock.getNow()));
      navigation.goBack();
      showToast('Run saved to the history.');
    }
  }

  async function handleDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Discard this run?',
      message:
        'Its ticks will be lost. The checklist and its history are kept.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await commitWrite(({db}) => deleteRow(db, 'checklistRuns', run.id));
    }
  }

  return (
    <Screen
      title={checklist.title}
      isScrollable={false}
      headerActions={
        <IconButton label="Discard run" icon={Trash} onPress={handleDiscard} />
      }
      footer={<Button label="Finish" onPress={handleFinish} />}>
      <View className="gap-2 px-5 pb-2">
        <ProgressBar
          label={formatRunProgress(runItems)}
          fraction={checkedCount / Math.max(items.length, 1)}
        />
        <AppText className="text-caption text-muted">
          Started {formatInstant(run.startedAt)}
        </AppText>
      </View>
      <FlashList
        data={items}
        drawDistance={LIST_DRAW_DISTANCE}
        extraData={run.checkedItemIds}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <RunItemRow
            item={item}
            isChecked={run.checkedItemIds.includes(item.id)}
            runId={run.id}
          />
        )}
      />
    </Screen>
  );
}
