import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findRow, updateRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {FormScreen} from '@/modals/forms/FormScreen';
import {type Zone, zoneSchema} from '@/models/rows';

import {ZoneFields} from './ZoneFields';

const editedZoneSchema = zoneSchema.pick({name: true, type: true});

function LoadedZoneForm({zone}: {zone: Zone}) {
  const commitWrite = useCommitWrite();
  const form = useForm({
    resolver: zodResolver(editedZoneSchema),
    defaultValues: {name: zone.name, type: zone.type},
  });
  return (
    <FormScreen
      title="Edit zone"
      form={form}
      onSave={values =>
        commitWrite(({db}) => updateRow(db, 'zones', zone.id, values))
      }>
      <ZoneFields />
    </FormScreen>
  );
}

export function EditZoneForm({zoneId}: {zoneId: string}) {
  const zone = useDatabaseQuery(['zoneFormRow', zoneId], db =>
    findRow(db, 'zones', zoneId),
  );
  return zone ? (
    <LoadedZoneForm zone={zone} />
  ) : (
    <UnavailableScreen data={zone} noun="zone" />
  );
}
