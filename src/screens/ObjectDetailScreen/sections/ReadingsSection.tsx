import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useServices} from '@/hooks/useServices';
import {formatReadingRange} from '@/models/displayText';
import type {Reading} from '@/models/rows';

import {RecordMenuButton} from '../components/RecordMenuButton';
import {ReadingSheet} from '../sheets/ReadingSheet';

interface ReadingsSectionProps {
  objectId: string;
  readings: readonly Reading[];
}

export function ReadingsSection({objectId, readings}: ReadingsSectionProps) {
  const {device} = useServices();
  const presentSheet = usePresentSheet();

  function showForm(reading?: Reading) {
    return presentSheet<void>(closeSheet => (
      <ReadingSheet
        objectId={objectId}
        reading={reading}
        onClose={closeSheet}
      />
    ));
  }

  return (
    <>
      <SectionHeader
        title="Normal readings"
        action={{label: 'Add reading range', onPress: () => showForm()}}
      />
      {readings.map(reading => {
        // An imported reading may have no name.
        const title = reading.name || 'Reading';
        return (
          <ListRow
            key={reading.id}
            title={title}
            subtitle={formatReadingRange(reading, device.getDecimalMark())}
            onPress={() => showForm(reading)}
            accessory={
              <RecordMenuButton
                table="readings"
                rowId={reading.id}
                title={title}
                onEdit={() => showForm(reading)}
              />
            }
          />
        );
      })}
    </>
  );
}
