import {zodResolver} from '@hookform/resolvers/zod';
import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useContext} from 'react';
import {useForm} from 'react-hook-form';

import {createZone} from '@/database/zones';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {FormScreen} from '@/modals/forms/FormScreen';
import {type Zone, zoneSchema} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ParentZoneField} from './ParentZoneField';
import {ZoneFields} from './ZoneFields';

const newZoneSchema = zoneSchema.pick({
  name: true,
  type: true,
  parentZoneId: true,
});

export function NewZoneForm({
  homeId,
  parentZoneId,
}: Pick<Zone, 'homeId' | 'parentZoneId'>) {
  const navigation = useAppNavigation();
  const container = useContext(NavigationContainerRefContext);
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(newZoneSchema),
    defaultValues: {name: '', type: 'other', parentZoneId},
  });

  function openZone(zone: Zone) {
    navigation.goBack();
    // The container dispatches to the stack that opened this form, so the zone keeps its tab bar.
    container?.dispatch(StackActions.push('ZoneDetail', {zoneId: zone.id}));
  }

  return (
    <FormScreen
      title="New zone"
      form={form}
      onSave={values =>
        commitWrite(({db}) => createZone(db, {homeId, ...values}))
      }
      onSaved={openZone}>
      <ZoneFields autoFocus />
      <ParentZoneField homeId={homeId} />
    </FormScreen>
  );
}
