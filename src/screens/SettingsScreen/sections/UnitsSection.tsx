import {View} from 'react-native';

import {type Choice, ChoiceChips} from '@/components/ChoiceChips';
import {SectionHeader} from '@/components/SectionHeader';
import {useUnitSystem} from '@/hooks/useUnitSystem';
import type {UnitSystem} from '@/models/settings';

const UNIT_SYSTEM_CHOICES: Choice<UnitSystem>[] = [
  {value: 'metric', label: 'Metric'},
  {value: 'us', label: 'US'},
];

export function UnitsSection() {
  const {unitSystem, setUnitSystem} = useUnitSystem();
  return (
    <>
      <SectionHeader
        title="Units"
        hint="Sets the units suggested for new readings, and the paper size. Saved values are never converted."
      />
      <View className="px-5 pb-2 pt-1">
        <ChoiceChips<UnitSystem>
          label="Units"
          choices={UNIT_SYSTEM_CHOICES}
          value={unitSystem}
          onChange={setUnitSystem}
        />
      </View>
    </>
  );
}
