import {focusManager, useQuery} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import {openSheetsAtom} from '@/atoms/overlays';
import {deviceBackupChoiceAtom, navStateAtom} from '@/atoms/settings';
import {FailureView} from '@/components/FailureView';
import {resolveNavState} from '@/database/resolveNavState';
import {openStorage} from '@/features/storage/openStorage';
import {useIsAppActive} from '@/hooks/useIsAppActive';
import {AppNavigation} from '@/navigation/AppNavigation';
import {type PlatformServices, ServicesContext} from '@/ServicesContext';

/** Opens storage, then shows the app at its saved location. */
export function AppLoader({
  platformServices,
}: {
  platformServices: PlatformServices;
}) {
  const store = useStore();
  const [hasRecovered, setHasRecovered] = useState(false);
  const isAppActive = useIsAppActive();
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);

  async function launchApp() {
    await platformServices.files.setDeviceBackupEnabled(
      store.get(deviceBackupChoiceAtom) === 'included',
    );
    const {db} = await openStorage(platformServices);
    // An unreadable saved location must not prevent the launch.
    const location = await resolveNavState(db, store.get(navStateAtom)).catch(
      () => null,
    );
    return {services: {...platformServices, db}, location};
  }

  function recoverFromError() {
    store.set(openSheetsAtom, []);
    setHasRecovered(true);
  }

  const {data, error, refetch} = useQuery({
    queryKey: ['launch'],
    queryFn: launchApp,
    structuralSharing: false,
  });
  if (!data) {
    return (
      error && (
        <FailureView
          title="Hearthpin could not open your records"
          error={error}
          onRetry={refetch}
        />
      )
    );
  }
  return (
    <ServicesContext value={data.services}>
      <ErrorBoundary
        onReset={recoverFromError}
        fallbackRender={fallback => (
          <FailureView
            title="Something went wrong"
            error={fallback.error}
            onRetry={fallback.resetErrorBoundary}
          />
        )}>
        <AppNavigation initialLocation={hasRecovered ? null : data.location} />
      </ErrorBoundary>
    </ServicesContext>
  );
}
