import {Linking} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {getNumberFormatSettings, usesMetricSystem} from 'react-native-localize';

import type {Device} from '@/ports/device';

export const device: Device = {
  getDecimalMark: () =>
    getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  usesMetricSystem,
  openSystemSettings: () => Linking.openSettings(),
  triggerHapticPulse: () => trigger('impactHeavy'),
};
