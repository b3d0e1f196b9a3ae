import {ChoiceField} from '@/components/form/ChoiceField';
import {TextField} from '@/components/form/TextField';
import {ZONE_TYPE_CHOICES} from '@/constant/choices';

export function ZoneFields({autoFocus}: {autoFocus?: boolean}) {
  return (
    <>
      <TextField
        name="name"
        label="Name"
        placeholder="Basement, Main panel, Under the sink"
        autoFocus={autoFocus}
        returnKeyType="done"
      />
      <ChoiceField name="type" label="Type" choices={ZONE_TYPE_CHOICES} />
    </>
  );
}
