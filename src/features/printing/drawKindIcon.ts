import {buildLucideSvg} from '@lucide/icons/build';
import CircleDot from '@lucide/icons/icons/circle-dot';
import Flame from '@lucide/icons/icons/flame';
import Funnel from '@lucide/icons/icons/funnel';
import Gauge from '@lucide/icons/icons/gauge';
import LifeBuoy from '@lucide/icons/icons/life-buoy';
import RefreshCw from '@lucide/icons/icons/refresh-cw';
import ShieldCheck from '@lucide/icons/icons/shield-check';
import ToggleRight from '@lucide/icons/icons/toggle-right';

import type {Point} from '@/models/geometry';
import type {ObjectKind} from '@/models/rows';

/** The data of the icons that OBJECT_KIND_ICONS holds as components. */
const KIND_ICON_DATA: Record<ObjectKind, typeof Flame> = {
  breaker: ToggleRight,
  valve: LifeBuoy,
  filter: Funnel,
  sensor: Gauge,
  pump: RefreshCw,
  boiler: Flame,
  safety_device: ShieldCheck,
  other: CircleDot,
};

export function drawKindIcon(
  kind: ObjectKind,
  origin: Point,
  size: number,
): string {
  return buildLucideSvg(KIND_ICON_DATA[kind], {
    size,
    color: 'black',
    attributes: origin,
  });
}
