import {AppText} from '@/components/AppText';
import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import {formatCalendarDay} from '@/models/calendarDay';
import {formatDecimal} from '@/models/decimalText';
import type {ServiceEntry} from '@/models/rows';

import {RecordMenuButton} from '../components/RecordMenuButton';
import {ServiceEntrySheet} from '../sheets/ServiceEntrySheet';

function useServiceEntryForm(objectId: string, entry?: ServiceEntry) {
  const presentSheet = usePresentSheet();
  return () =>
    presentSheet<void>(closeSheet => (
      <ServiceEntrySheet
        objectId={objectId}
        entry={entry}
        onClose={closeSheet}
      />
    ));
}

export function ServiceLogHeader({objectId}: {objectId: string}) {
  const showForm = useServiceEntryForm(objectId);
  return (
    <SectionHeader
      title="Service log"
      action={{label: 'Add service entry', onPress: showForm}}
    />
  );
}

export function ServiceEntryRow({entry}: {entry: ServiceEntry}) {
  const {device} = useServices();
  const showForm = useServiceEntryForm(entry.objectId, entry);
  // An imported entry may have no description.
  const title = entry.description || 'Service';
  const day = formatCalendarDay(entry.date);
  const cost = formatDecimal(entry.cost, device.getDecimalMark());
  return (
    <ListRow
      testID="service-entry"
      title={title}
      subtitle={entry.performedBy ? `${day} · ${entry.performedBy}` : day}
      onPress={showForm}
      accessory={
        <RecordMenuButton
          table="serviceEntries"
          rowId={entry.id}
          title={title}
          onEdit={showForm}
        />
      }>
      {cost ? (
        <AppText className="text-detail text-muted">{`Cost: ${cost}`}</AppText>
      ) : null}
    </ListRow>
  );
}
