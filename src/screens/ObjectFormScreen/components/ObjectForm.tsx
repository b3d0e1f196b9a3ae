import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import type {z} from 'zod';

import {insertRows, updateRow} from '@/database/rowQueries';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {FormScreen} from '@/modals/forms/FormScreen';
import {createId} from '@/models/ids';
import {getDefaultObjectKind} from '@/models/objects';
import {type HomeObject, objectSchema, type Zone} from '@/models/rows';

import {IdentitySection} from '../sections/IdentitySection';
import {ModelSection} from '../sections/ModelSection';
import {UsageSection} from '../sections/UsageSection';

const objectFormSchema = objectSchema.omit({id: true, zoneId: true});

export interface ObjectFormProps {
  /** Null for a new object. */
  object: HomeObject | null;
  zone: Zone;
  zoneObjects: HomeObject[];
}

export function ObjectForm({object, zone, zoneObjects}: ObjectFormProps) {
  const commitWrite = useCommitWrite();
  const [objectId] = useState(() => object?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(objectFormSchema),
    // `isDirty` compares whole records, so every field needs a default.
    defaultValues: object ?? {
      name: '',
      physicalLabel: '',
      kind: getDefaultObjectKind(zone.type),
      emergency: false,
      purpose: '',
      locationNote: '',
      manufacturer: '',
      model: '',
      serial: '',
      installedOn: null,
    },
  });

  function saveObject(fields: z.output<typeof objectFormSchema>) {
    return commitWrite(({db}) =>
      object
        ? updateRow(db, 'objects', objectId, fields)
        : insertRows(db, 'objects', [
            {id: objectId, zoneId: zone.id, ...fields},
          ]),
    );
  }

  return (
    <FormScreen
      title={object ? 'Edit object' : 'New object'}
      form={form}
      onSave={saveObject}>
      <IdentitySection
        isNew={!object}
        otherObjects={zoneObjects.filter(({id}) => id !== objectId)}
      />
      <UsageSection />
      <ModelSection />
    </FormScreen>
  );
}
