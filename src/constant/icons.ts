import Archive from 'lucide-react-native/icons/archive';
import Box from 'lucide-react-native/icons/box';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import Funnel from 'lucide-react-native/icons/funnel';
import Gauge from 'lucide-react-native/icons/gauge';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Zap from 'lucide-react-native/icons/zap';

import type {ObjectKind, ZoneType} from '@/models/rows';

export type IconComponent = typeof Zap;

export const ZONE_TYPE_ICONS: Record<ZoneType, IconComponent> = {
  electrical_panel: Zap,
  utility_room: DoorOpen,
  water: Droplets,
  hvac: Fan,
  cabinet: Archive,
  other: Box,
};

export const OBJECT_KIND_ICONS: Record<ObjectKind, IconComponent> = {
  breaker: ToggleRight,
  valve: LifeBuoy,
  filter: Funnel,
  sensor: Gauge,
  pump: RefreshCw,
  boiler: Flame,
  safety_device: ShieldCheck,
  other: CircleDot,
};
