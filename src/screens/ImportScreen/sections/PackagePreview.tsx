import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {HomeHeading} from '@/components/handoff/HomeHeading';
import {LargeFileNotice} from '@/components/handoff/LargeFileNotice';
import {RecordCounts} from '@/components/handoff/RecordCounts';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {importPackage} from '@/features/handoff/importHomes';
import type {InspectedPackage} from '@/features/handoff/inspectArchive';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {formatCalendarDay, getCalendarDay} from '@/models/calendarDay';
import {createDistinctName} from '@/models/handoff/homeIdentity';
import {formatByteCount} from '@/models/handoff/limits';
import {useOpenLocation} from '@/navigation/useOpenLocation';
import type {ProgressOptions} from '@/ports/archive';

import {ImportFooter} from '../components/ImportFooter';
import type {ImportSectionProps} from './ImportSectionProps';

export function PackagePreview({
  file,
  content,
  storedHomes,
  transfer,
}: ImportSectionProps<InspectedPackage>) {
  const commitWrite = useCommitWrite();
  const openLocation = useOpenLocation();
  const [{record, exportedAt}] = content.homes;
  const {name, preparedBy} = record.home;
  const distinctName = createDistinctName(name, storedHomes);

  async function importHome(options: ProgressOptions) {
    const home = await commitWrite(services =>
      importPackage(services, content, options),
    );
    await file.finishImport({
      isComplete: true,
      message: `Imported “${home.name}”`,
      showResult: () => openLocation(home.id),
    });
  }

  return (
    <Screen
      title="Import handoff"
      exitButton="close"
      footer={
        <ImportFooter
          file={file}
          transfer={transfer}
          label="Import"
          progressLabel="Importing…"
          onPress={() => transfer.runTransfer(importHome)}
        />
      }>
      <View className="gap-4 px-5 pt-2">
        <HomeHeading
          name={name}
          detail={`Exported ${formatCalendarDay(getCalendarDay(exportedAt))} · ${formatByteCount(content.byteCount)}`}
        />
        {preparedBy !== null && (
          <AppText numberOfLines={4} className="font-medium">
            Prepared by {preparedBy}
          </AppText>
        )}
        <LargeFileNotice byteCount={content.byteCount} direction="import" />
        {distinctName !== name && (
          <Notice
            message={`You already have a home with this name, so this one is added as “${distinctName}”.`}
          />
        )}
        <RecordCounts record={record} />
        <AppText className="text-detail text-muted">
          You get your own copy to keep and edit. Nothing on this iPhone is
          replaced.
        </AppText>
      </View>
    </Screen>
  );
}
