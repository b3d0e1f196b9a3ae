import './global.css';

import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createStore, Provider as AtomProvider} from 'jotai';
import {useState} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {AppLoader} from '@/AppLoader';
import {keyValueStoreAtom} from '@/atoms/createStoredAtom';
import {ToastHost} from '@/components/ToastHost';
import type {PlatformServices} from '@/ServicesContext';

function createQueryClient() {
  // All data is local: it never waits for a network and goes stale only through a write.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', staleTime: Infinity, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

function createAtomStore({keyValueStore}: PlatformServices) {
  const store = createStore();
  store.set(keyValueStoreAtom, keyValueStore);
  return store;
}

export function App({services}: {services: PlatformServices}) {
  const [queryClient] = useState(createQueryClient);
  const [atomStore] = useState(() => createAtomStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AtomProvider store={atomStore}>
          <QueryClientProvider client={queryClient}>
            <View className="flex-1 bg-surface">
              <AppLoader platformServices={services} />
              <ToastHost />
            </View>
          </QueryClientProvider>
        </AtomProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
