import {View} from 'react-native';

import {LabelledValue} from '@/components/LabelledValue';
import {SectionHeader} from '@/components/SectionHeader';
import {formatCalendarDay} from '@/models/calendarDay';
import type {HomeObject} from '@/models/rows';

export function ModelSection({object}: {object: HomeObject}) {
  const {manufacturer, model, serial, installedOn} = object;
  if (!manufacturer && !model && !serial && !installedOn) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Model details" />
      <View className="flex-row flex-wrap gap-3 px-5 pb-2">
        <LabelledValue label="Manufacturer" value={manufacturer} />
        <LabelledValue label="Model" value={model} />
        <LabelledValue label="Serial number" value={serial} />
        <LabelledValue
          label="Installed on"
          value={installedOn && formatCalendarDay(installedOn)}
        />
      </View>
    </>
  );
}
