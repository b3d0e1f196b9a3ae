import {View} from 'react-native';

import {DateField} from '@/components/form/DateField';
import {TextField} from '@/components/form/TextField';
import {SectionHeader} from '@/components/SectionHeader';

import {CodeField} from '../components/CodeField';

export function ModelSection() {
  return (
    <>
      <View className="-mx-5 -mb-3">
        <SectionHeader title="Model details" />
      </View>
      <TextField name="manufacturer" label="Manufacturer" autoCorrect={false} />
      <CodeField name="model" label="Model" />
      <CodeField name="serial" label="Serial number" />
      <DateField name="installedOn" label="Installed on" isOptional />
    </>
  );
}
