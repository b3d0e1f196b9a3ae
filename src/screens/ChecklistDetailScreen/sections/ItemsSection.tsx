import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LinkedObjectLabel} from '@/components/checklists/LinkedObjectLabel';
import {ShowPathButton} from '@/components/checklists/ShowPathButton';
import {ListRow} from '@/components/ListRow';
import type {ChecklistContents} from '@/database/checklists';
import {getVisibleHomeName, useHomeNames} from '@/hooks/useHomeNames';
import {formatCount} from '@/models/displayText';

export function ItemsSection({checklist, items}: ChecklistContents) {
  const homeName = getVisibleHomeName(useHomeNames(), checklist.homeId);
  return (
    <>
      <View className="gap-1 px-5 py-2">
        <AppText role="heading" aria-level={2} className="text-title font-bold">
          {checklist.title}
        </AppText>
        <AppText className="text-muted">
          {[formatCount(items.length, 'item'), homeName]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      {items.map(({id, text, object}, index) => (
        <ListRow
          key={id}
          title={text}
          leading={
            <AppText className="min-w-5 font-semibold text-muted">
              {index + 1}
            </AppText>
          }
          accessory={object && <ShowPathButton object={object} />}>
          {object && <LinkedObjectLabel object={object} />}
        </ListRow>
      ))}
    </>
  );
}
