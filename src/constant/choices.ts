import {OBJECT_KIND_NAMES, ZONE_TYPE_NAMES} from '@/models/displayText';
import {OBJECT_KINDS, ZONE_TYPES} from '@/models/rows';

import {OBJECT_KIND_ICONS, ZONE_TYPE_ICONS} from './icons';

export const ZONE_TYPE_CHOICES = ZONE_TYPES.map(value => ({
  value,
  label: ZONE_TYPE_NAMES[value],
  icon: ZONE_TYPE_ICONS[value],
}));

export const OBJECT_KIND_CHOICES = OBJECT_KINDS.map(value => ({
  value,
  label: OBJECT_KIND_NAMES[value],
  icon: OBJECT_KIND_ICONS[value],
}));
