import {FlashList} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import Archive from 'lucide-react-native/icons/archive';
import House from 'lucide-react-native/icons/house';
import Share from 'lucide-react-native/icons/share';
import {View} from 'react-native';

import {preparedByAtom} from '@/atoms/preparedBy';
import {unitSystemAtom} from '@/atoms/settings';
import {AppText} from '@/components/AppText';
import {EmptyState} from '@/components/EmptyState';
import {LargeFileNotice} from '@/components/handoff/LargeFileNotice';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import {exportBackup} from '@/features/handoff/exportHomes';
import type {HomeSnapshot} from '@/features/handoff/takeSnapshots';
import {useServices} from '@/hooks/useServices';
import {TransferFooter} from '@/modals/handoff/TransferFooter';
import {useExport} from '@/modals/handoff/useExport';
import {formatCount} from '@/models/displayText';
import {formatByteCount, sumByteCounts} from '@/models/handoff/limits';
import {summarizeRecord} from '@/models/handoff/summarizeRecord';

function BackupSummary({snapshots}: {snapshots: HomeSnapshot[]}) {
  const byteCount = sumByteCounts(snapshots);
  return (
    <View className="gap-4 px-5 py-2">
      <Notice
        title="Keep this file for yourself"
        message="It holds every home below, with costs and serial numbers. To give someone a single home, use Export handoff on that home."
      />
      <LargeFileNotice byteCount={byteCount} direction="export" />
      <AppText role="heading" aria-level={2} className="text-heading font-bold">
        {`${formatCount(snapshots.length, 'home')}, about ${formatByteCount(byteCount)}`}
      </AppText>
    </View>
  );
}

export function ExportBackupScreen() {
  const services = useServices();
  const {snapshots, transfer, startExport} = useExport('Backup exported');
  const unitSystem = useAtomValue(unitSystemAtom);
  const preparedBy = useAtomValue(preparedByAtom);

  if (!snapshots?.length) {
    return (
      <Screen title="Export backup" exitButton="close">
        {snapshots && (
          <EmptyState
            icon={Archive}
            title="Nothing to back up yet"
            message="Create or import a home in the Homes tab first."
          />
        )}
      </Screen>
    );
  }

  const exportAllHomes = () =>
    startExport((currentSnapshots, options) =>
      exportBackup(
        services,
        currentSnapshots,
        {unitSystem, preparedBy},
        options,
      ),
    );

  return (
    <Screen
      title="Export backup"
      exitButton="close"
      isScrollable={false}
      footer={
        <TransferFooter
          transfer={transfer}
          label="Export"
          icon={Share}
          progressLabel="Packing and checking…"
          onPress={exportAllHomes}
        />
      }>
      <FlashList
        drawDistance={LIST_DRAW_DISTANCE}
        data={snapshots}
        keyExtractor={({record}) => record.home.id}
        ListHeaderComponent={<BackupSummary snapshots={snapshots} />}
        renderItem={({item: {record}}) => (
          <ListRow
            title={record.home.name}
            subtitle={summarizeRecord(record)}
            leading={<IconTile icon={House} />}
          />
        )}
      />
    </Screen>
  );
}
