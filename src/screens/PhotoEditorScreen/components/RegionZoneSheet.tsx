import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ChoiceField} from '@/components/form/ChoiceField';
import {TextField} from '@/components/form/TextField';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {ZONE_TYPE_CHOICES} from '@/constant/choices';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {FormSheet} from '@/modals/forms/FormSheet';
import {type Zone, zoneSchema} from '@/models/rows';

const newZoneSchema = zoneSchema.pick({name: true, type: true});

interface RegionZoneSheetProps {
  zones: readonly Zone[];
  onCreate(values: Pick<Zone, 'name' | 'type'>): Promise<void>;
  /** Receives a zone only if one of `zones` was chosen. */
  onClose: CloseSheet<Zone>;
}

export function RegionZoneSheet({
  zones,
  onCreate,
  onClose,
}: RegionZoneSheetProps) {
  const form = useForm({
    resolver: zodResolver(newZoneSchema),
    defaultValues: {name: '', type: 'cabinet' as const},
  });
  return (
    <FormSheet
      title="Which zone is this?"
      form={form}
      submitLabel="Create zone"
      onSave={onCreate}
      onClose={() => onClose()}>
      {submitForm => (
        <>
          {zones.length > 0 && (
            <View className="-mx-5">
              {zones.map(zone => (
                <ListRow
                  key={zone.id}
                  title={zone.name}
                  leading={<IconTile icon={ZONE_TYPE_ICONS[zone.type]} />}
                  hasChevron={false}
                  onPress={() => onClose(zone)}
                />
              ))}
              <AppText
                role="heading"
                aria-level={3}
                className="px-5 pt-3 text-heading font-bold">
                Or a new zone
              </AppText>
            </View>
          )}
          <TextField
            name="name"
            label="Name"
            autoFocus={zones.length === 0}
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          <ChoiceField name="type" label="Type" choices={ZONE_TYPE_CHOICES} />
        </>
      )}
    </FormSheet>
  );
}
