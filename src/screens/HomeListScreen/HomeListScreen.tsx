import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {type HomeSummary, listHomeSummaries} from '@/database/homes';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {usePresentSheet} from '@/hooks/usePresentSheet';
import {useSaveNavState} from '@/hooks/useSaveNavState';
import {DeviceBackupCard} from '@/modals/handoff/DeviceBackupCard';
import {useImportFile} from '@/modals/handoff/useImportFile';
import {HomeNameSheet} from '@/modals/homes/HomeNameSheet';
import {useHomeMenu} from '@/modals/homes/useHomeMenu';
import type {RouteProps} from '@/navigation/routes';

import {HomeCard} from './components/HomeCard';
import {Welcome} from './components/Welcome';

export function HomeListScreen({navigation}: RouteProps<'HomeList'>) {
  const homes = useDatabaseQuery(['homeSummaries'], listHomeSummaries);
  const presentSheet = usePresentSheet();
  const importFile = useImportFile();
  const showHomeMenu = useHomeMenu();
  const list = useRef<FlashListRef<HomeSummary>>(null);
  const [createdHomeId, setCreatedHomeId] = useState<string>();
  useSaveNavState(null);

  // Homes sort by name, so a new card may be outside the viewport.
  useEffect(() => {
    const index = homes?.findIndex(home => home.id === createdHomeId) ?? -1;
    if (index >= 0) {
      list.current?.scrollToIndex({index, viewPosition: 0.5});
      setCreatedHomeId(undefined);
    }
  }, [homes, createdHomeId]);

  async function createHome() {
    setCreatedHomeId(
      await presentSheet<string>(closeSheet => (
        <HomeNameSheet onClose={closeSheet} />
      )),
    );
  }

  const isEmpty = homes?.length === 0;
  return (
    <Screen
      title="Homes"
      exitButton="none"
      isScrollable={isEmpty}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Import handoff"
            variant="secondary"
            className="flex-1 px-2"
            onPress={importFile}
          />
          <Button
            label="Create home"
            className="flex-1 px-2"
            onPress={createHome}
          />
        </View>
      }>
      {isEmpty ? (
        <Welcome />
      ) : (
        <FlashList
          ref={list}
          data={homes}
          keyExtractor={home => home.id}
          maintainVisibleContentPosition={{disabled: true}}
          ListFooterComponent={
            homes && <DeviceBackupCard className="mx-5 mb-4" />
          }
          renderItem={({item: home}) => (
            <HomeCard
              home={home}
              onOpen={() => navigation.push('HomeDetail', {homeId: home.id})}
              onShowMenu={() => showHomeMenu(home)}
            />
          )}
        />
      )}
    </Screen>
  );
}
