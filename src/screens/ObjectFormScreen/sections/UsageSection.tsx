import {useController} from 'react-hook-form';

import {TextField} from '@/components/form/TextField';
import {SwitchRow} from '@/components/SwitchRow';
import type {HomeObject} from '@/models/rows';

export function UsageSection() {
  const {field} = useController<HomeObject, 'emergency'>({name: 'emergency'});
  return (
    <>
      <SwitchRow
        label="Emergency shutoff"
        description="Listed first in Search and on its home."
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        name="purpose"
        label="Purpose"
        placeholder="What it controls or protects"
        multiline
      />
      <TextField
        name="locationNote"
        label="Location note"
        placeholder="How to find and reach it"
        multiline
      />
    </>
  );
}
