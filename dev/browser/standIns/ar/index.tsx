import type {ArSupport} from '@/ports/ar';

// NOT_IMPLEMENTED
export const arSupport: ArSupport = {isWorldTrackingSupported: () => false};

export function ArView() {
  return null;
}
