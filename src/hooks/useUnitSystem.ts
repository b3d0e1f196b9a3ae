import {useAtom} from 'jotai';

import {unitSystemAtom} from '@/atoms/settings';
import type {UnitSystem} from '@/models/settings';

import {useServices} from './useServices';

export function useUnitSystem() {
  const {device} = useServices();
  const [chosenSystem, setUnitSystem] = useAtom(unitSystemAtom);
  const unitSystem: UnitSystem =
    chosenSystem ?? (device.usesMetricSystem() ? 'metric' : 'us');
  return {unitSystem, setUnitSystem};
}
