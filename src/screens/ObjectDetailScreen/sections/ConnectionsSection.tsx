import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabelChip} from '@/components/LabelChip';
import {ObjectRow} from '@/components/ObjectRow';
import {SectionHeader} from '@/components/SectionHeader';
import {
  type ConnectedObject,
  createConnection,
} from '@/database/objects/connections';
import type {ObjectDetail} from '@/database/objects/objectDetail';
import {updateRow} from '@/database/rowQueries';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {usePickObject} from '@/modals/objectPicker/usePickObject';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {RecordMenuButton} from '../components/RecordMenuButton';
import {ConnectionSheet} from '../sheets/ConnectionSheet';

function ConnectionRow({target}: {target: ConnectedObject}) {
  const navigation = useAppNavigation();
  const presentSheet = usePresentSheet();

  function editNote() {
    return presentSheet<void>(closeSheet => (
      <ConnectionSheet
        targetName={target.name}
        initialNote={target.connectionNote}
        writeNote={(db, note) =>
          updateRow(db, 'connections', target.connectionId, {note})
        }
        onClose={closeSheet}
      />
    ));
  }

  return (
    <ObjectRow
      object={target}
      // Beside the options button, a trailing label would leave the name too little width.
      trailing={null}
      onPress={() => navigation.push('ObjectDetail', {objectId: target.id})}
      accessory={
        <RecordMenuButton
          table="connections"
          rowId={target.connectionId}
          title={target.name}
          onEdit={editNote}
        />
      }>
      <View className="flex-row flex-wrap items-center gap-x-2 py-0.5">
        {target.physicalLabel !== null && (
          <LabelChip label={target.physicalLabel} />
        )}
        <AppText className="max-w-full text-detail text-muted">
          {target.zoneName}
        </AppText>
      </View>
      {target.connectionNote !== null && (
        <AppText className="text-detail">{target.connectionNote}</AppText>
      )}
    </ObjectRow>
  );
}

export function ConnectionsSection({detail}: {detail: ObjectDetail}) {
  const pickObject = usePickObject();
  const presentSheet = usePresentSheet();
  const {object, breadcrumb, connections} = detail;

  async function linkConnection() {
    const target = await pickObject({
      title: 'Link connection',
      homeId: breadcrumb.home.id,
      excludedIds: [object, ...connections].map(({id}) => id),
    });
    if (!target) {
      return;
    }
    const ends = {fromObjectId: object.id, toObjectId: target.id};
    await presentSheet<void>(closeSheet => (
      <ConnectionSheet
        targetName={target.name}
        initialNote={null}
        writeNote={(db, note) => createConnection(db, {...ends, note})}
        onClose={closeSheet}
      />
    ));
  }

  return (
    <>
      <SectionHeader
        title="Connections"
        action={{label: 'Link connection', onPress: linkConnection}}
      />
      {connections.map(target => (
        <ConnectionRow key={target.connectionId} target={target} />
      ))}
    </>
  );
}
