import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LargeFileNotice} from '@/components/handoff/LargeFileNotice';
import {Screen} from '@/components/Screen';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import {restoreHomes} from '@/features/handoff/importHomes';
import type {
  InspectedBackup,
  PackagedHome,
} from '@/features/handoff/inspectArchive';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {formatCalendarDay, getCalendarDay} from '@/models/calendarDay';
import {formatCount} from '@/models/displayText';
import {findPresentHomes} from '@/models/handoff/homeIdentity';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {ProgressOptions} from '@/ports/archive';

import {ImportFooter} from '../components/ImportFooter';
import {RestoreRow} from '../components/RestoreRow';
import {useApplyBackupSettings} from '../useApplyBackupSettings';
import type {ImportSectionProps} from './ImportSectionProps';

export function RestoreList({
  file,
  content: {zip, homes, settings, exportedAt, byteCount},
  storedHomes,
  transfer,
}: ImportSectionProps<InspectedBackup>) {
  const commitWrite = useCommitWrite();
  const navigation = useAppNavigation();
  const applyBackupSettings = useApplyBackupSettings();
  const [presentHomes] = useState(() =>
    findPresentHomes(
      homes.map(({record}) => record.home),
      storedHomes,
    ),
  );
  const [selectedHomes, setSelectedHomes] = useState(() =>
    homes.filter(({record}) => !presentHomes.has(record.home)),
  );

  function toggleHome(home: PackagedHome) {
    setSelectedHomes(current =>
      current.includes(home)
        ? current.filter(other => other !== home)
        : [...current, home],
    );
  }

  async function restoreSelectedHomes(options: ProgressOptions) {
    await commitWrite(services =>
      restoreHomes(services, {zip, homes: selectedHomes}, options),
    );
    applyBackupSettings(settings);
    await file.finishImport({
      isComplete: selectedHomes.length === homes.length,
      message: `Restored ${formatCount(selectedHomes.length, 'home')}`,
      showResult: () => navigation.reset({routes: [{name: 'Tabs'}]}),
    });
  }

  return (
    <Screen
      title="Restore backup"
      exitButton="close"
      isScrollable={false}
      footer={
        <ImportFooter
          file={file}
          transfer={transfer}
          label="Restore"
          progressLabel="Restoring…"
          disabled={selectedHomes.length === 0}
          onPress={() => transfer.runTransfer(restoreSelectedHomes)}
        />
      }>
      <FlashList
        drawDistance={LIST_DRAW_DISTANCE}
        data={homes}
        ListHeaderComponent={
          <View className="gap-2 px-5 py-2">
            <AppText
              role="heading"
              aria-level={2}
              className="text-heading font-bold">
              Backup from {formatCalendarDay(getCalendarDay(exportedAt))}
            </AppText>
            <AppText className="text-muted">
              {homes.length > 0
                ? 'Tick the homes to add. Nothing on this iPhone is replaced or deleted.'
                : 'This backup holds no homes. Close it and choose another.'}
            </AppText>
            <LargeFileNotice byteCount={byteCount} direction="import" />
          </View>
        }
        renderItem={({item: home}) => (
          <RestoreRow
            record={home.record}
            isPresent={presentHomes.has(home.record.home)}
            isSelected={selectedHomes.includes(home)}
            disabled={transfer.isRunning}
            onToggle={() => toggleHome(home)}
          />
        )}
      />
    </Screen>
  );
}
