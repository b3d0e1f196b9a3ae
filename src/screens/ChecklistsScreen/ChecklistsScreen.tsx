import {FlashList} from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {NoHomeState} from '@/components/NoHomeState';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import {listChecklists} from '@/database/checklists';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {getVisibleHomeName, useHomeNames} from '@/hooks/useHomeNames';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ChecklistRow} from './components/ChecklistRow';

export function ChecklistsScreen() {
  const navigation = useAppNavigation();
  const homeNames = useHomeNames();
  const checklists = useDatabaseQuery(['checklists'], listChecklists);
  if (!checklists || !homeNames?.size) {
    return (
      <Screen title="Checklists" exitButton="none">
        {homeNames?.size === 0 && <NoHomeState noun="checklist" />}
      </Screen>
    );
  }
  return (
    <Screen
      title="Checklists"
      exitButton="none"
      isScrollable={checklists.length === 0}
      footer={
        <Button
          label="Create checklist"
          icon={Plus}
          onPress={() => navigation.navigate('ChecklistForm', {})}
        />
      }>
      {checklists.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          title="No checklists yet"
          message="Save the steps for leaving home, preparing for winter or shutting down safely."
        />
      ) : (
        <FlashList
          data={checklists}
          drawDistance={LIST_DRAW_DISTANCE}
          keyExtractor={checklist => checklist.id}
          // Otherwise a new checklist that sorts first would be added above the viewport.
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item}) => (
            <ChecklistRow
              checklist={item}
              homeName={getVisibleHomeName(homeNames, item.homeId)}
            />
          )}
        />
      )}
    </Screen>
  );
}
