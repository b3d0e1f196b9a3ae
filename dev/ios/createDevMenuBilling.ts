import {DevSettings} from 'react-native';

import type {Ports} from '@/ports';
import type {Billing} from '@/ports/billing';

import {createLocalBilling} from '../localBilling';

const MODE_KEY = 'localBilling.mode';
const MODES = ['grant', 'refuse', 'delay', 'fail'] as const;

/** Returns the local Billing, and adds a Dev Menu item for each of its modes. */
export function createDevMenuBilling({
  keyValueStore,
  clock,
}: Pick<Ports, 'keyValueStore' | 'clock'>): Billing {
  for (const mode of MODES) {
    DevSettings.addMenuItem(`Billing: ${mode}`, () =>
      keyValueStore.setString(MODE_KEY, mode),
    );
  }

  function getMode() {
    const storedMode = keyValueStore.getString(MODE_KEY);
    return MODES.find(mode => mode === storedMode) ?? 'grant';
  }

  return createLocalBilling({keyValueStore, clock, getMode});
}
