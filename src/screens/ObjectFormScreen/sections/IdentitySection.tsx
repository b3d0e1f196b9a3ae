import {useWatch} from 'react-hook-form';

import {ChoiceField} from '@/components/form/ChoiceField';
import {TextField} from '@/components/form/TextField';
import {OBJECT_KIND_CHOICES} from '@/constant/choices';
import {getDuplicateLabelHint} from '@/models/objects';
import type {HomeObject} from '@/models/rows';

import {CodeField} from '../components/CodeField';

interface IdentitySectionProps {
  isNew: boolean;
  /** The other objects of the zone. */
  otherObjects: readonly HomeObject[];
}

export function IdentitySection({isNew, otherObjects}: IdentitySectionProps) {
  const label = useWatch<HomeObject, 'physicalLabel'>({name: 'physicalLabel'});
  return (
    <>
      <TextField
        name="name"
        label="Name"
        hint={isNew ? 'Only the name is needed.' : undefined}
        autoFocus={isNew}
      />
      <CodeField
        name="physicalLabel"
        label="Physical label"
        placeholder="What is written on it, such as B12"
        hint={getDuplicateLabelHint(label ?? '', otherObjects)}
      />
      <ChoiceField name="kind" label="Kind" choices={OBJECT_KIND_CHOICES} />
    </>
  );
}
