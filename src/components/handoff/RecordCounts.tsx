import {View} from 'react-native';

import type {HomeRecord} from '@/models/homeRecord';

import {AppText} from '../AppText';
import {mergeClassNames} from '../mergeClassNames';

/** Zones, photos and objects always; the rest only when the home has any. */
export function RecordCounts({record}: {record: HomeRecord}) {
  const optionalCounts = Object.entries({
    Documents: record.documents.length,
    'Service entries': record.serviceEntries.length,
    Tasks: record.tasks.length,
    Checklists: record.checklists.length,
    'AR maps': record.zones.filter(zone => zone.arMapFile !== null).length,
  }).filter(([, count]) => count > 0);
  const counts = Object.entries({
    Zones: record.zones.length,
    Photos: record.photos.length,
    Objects: record.objects.length,
  }).concat(optionalCounts);
  return (
    <View className="rounded-card border border-line px-4">
      {counts.map(([label, count], index) => (
        <View
          key={label}
          accessible
          testID="record-count"
          className={mergeClassNames(
            'flex-row justify-between gap-3 py-2',
            index > 0 && 'border-t border-line',
          )}>
          <AppText className="shrink text-muted">{label}</AppText>
          <AppText className="font-semibold">{count}</AppText>
        </View>
      ))}
    </View>
  );
}
