import type {Device} from '@/ports/device';
import type {KeyValueStore} from '@/ports/keyValueStore';
import type {Permission} from '@/ports/permission';

import {getSwitch, setSwitch} from '../switches';

export const keyValueStore: KeyValueStore = {
  getString: key => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
};

export const device: Device = {
  getDecimalMark: () => (getSwitch('region') === 'US' ? '.' : ','),
  usesMetricSystem: () => getSwitch('region') !== 'US',
  openSystemSettings: async () => console.info('[device] open system settings'),
  triggerHapticPulse: () => console.info('[device] haptic pulse'),
};

export function createPermission(
  switchName: 'cameraPermission' | 'notificationPermission',
): Permission {
  return {
    getStatus: async () => getSwitch(switchName),
    async requestAccess() {
      if (getSwitch(switchName) === 'undetermined') {
        setSwitch(switchName, getSwitch('promptAnswer'));
      }
      return getSwitch(switchName);
    },
  };
}
