import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {SheetHost} from '@/components/SheetHost';
import {useEntitlementRefresh} from '@/hooks/useEntitlementRefresh';
import {useIncomingFiles} from '@/hooks/useIncomingFiles';
import {usePalette} from '@/hooks/usePalette';
import {useReminders} from '@/hooks/useReminders';
import type {NavState} from '@/models/settings';

import {createRootState} from './createRootState';
import {RootNavigator} from './RootNavigator';

/** Mounted once the navigator is ready, because these hooks may navigate. */
function AppEffects() {
  useEntitlementRefresh();
  useIncomingFiles();
  useReminders();
  return null;
}

export function AppNavigation({
  initialLocation,
}: {
  initialLocation: NavState | null;
}) {
  const palette = usePalette();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: palette.surface},
    }),
    [palette],
  );
  return (
    <NavigationContainer
      theme={theme}
      initialState={
        initialLocation ? createRootState(initialLocation) : undefined
      }
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
