import type {ArSupport} from '@/ports/ar';

import {getSwitch} from '../../switches';

export const arSupport: ArSupport = {
  isWorldTrackingSupported: () => getSwitch('worldTracking') !== 'unsupported',
};

// NOT_IMPLEMENTED
export function ArView() {
  return null;
}
