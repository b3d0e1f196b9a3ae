import type {ArSupport} from '@/ports/ar';

import {getSwitch} from '../../switches';

export {ArView} from './ArView';

export const arSupport: ArSupport = {
  isWorldTrackingSupported: () => getSwitch('worldTracking') !== 'unsupported',
};
