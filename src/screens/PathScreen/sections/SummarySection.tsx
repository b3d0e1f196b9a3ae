import {ScrollView, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {LabelChip} from '@/components/LabelChip';
import {LabelledValue} from '@/components/LabelledValue';
import {ListRow} from '@/components/ListRow';
import {ObjectRow} from '@/components/ObjectRow';
import {SectionHeader} from '@/components/SectionHeader';
import {listConnections} from '@/database/objects/connections';
import {listReadings} from '@/database/objects/objectDetail';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useServices} from '@/hooks/useServices';
import {type Breadcrumb, formatBreadcrumb} from '@/models/breadcrumb';
import {formatReadingRange, OBJECT_KIND_NAMES} from '@/models/displayText';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function SummarySection({
  object,
  breadcrumb,
}: {
  object: HomeObject;
  breadcrumb: Breadcrumb;
}) {
  const navigation = useAppNavigation();
  const {device} = useServices();
  const readings =
    useDatabaseQuery(['pathReadings', object.id], db =>
      listReadings(db, object.id),
    ) ?? [];
  const connectedObjects =
    useDatabaseQuery(['pathConnections', object.id], db =>
      listConnections(db, object.id),
    ) ?? [];
  return (
    <ScrollView className="flex-1" contentContainerClassName="pb-3">
      <View className="mx-5 mt-1 gap-3 rounded-card border border-line p-4">
        <View className="flex-row flex-wrap items-center gap-3">
          {object.physicalLabel !== null && (
            <LabelChip label={object.physicalLabel} isLarge />
          )}
          <View className="shrink">
            <AppText className="text-heading font-bold">{object.name}</AppText>
            <AppText className="text-detail text-muted">
              {OBJECT_KIND_NAMES[object.kind]}
              {object.emergency && ' · Emergency shutoff'}
            </AppText>
          </View>
        </View>
        <LabelledValue label="Purpose" value={object.purpose} />
        <LabelledValue label="Location note" value={object.locationNote} />
        <LabelledValue
          label="Zone"
          value={formatBreadcrumb([breadcrumb.home, ...breadcrumb.zones])}
        />
        <Button
          label="Open details"
          variant="secondary"
          isCompact
          onPress={() => navigation.push('ObjectDetail', {objectId: object.id})}
        />
      </View>
      {readings.length > 0 && <SectionHeader title="Normal readings" isFirst />}
      {readings.map(reading => (
        <ListRow
          key={reading.id}
          title={formatReadingRange(reading, device.getDecimalMark())}
          subtitle={reading.name}
        />
      ))}
      {connectedObjects.length > 0 && (
        <SectionHeader title="Connected objects" isFirst />
      )}
      {connectedObjects.map(connected => (
        <ObjectRow
          key={connected.connectionId}
          object={connected}
          aria-label={`Show path: ${connected.name}`}
          subtitle={connected.connectionNote ?? connected.zoneName}
          onPress={() => navigation.push('Path', {objectId: connected.id})}
        />
      ))}
    </ScrollView>
  );
}
