import Check from 'lucide-react-native/icons/check';
import {useEffect} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {Field} from '@/components/form/Field';
import {IconButton} from '@/components/IconButton';
import {useUnsavedChangesGuard} from '@/modals/forms/useUnsavedChangesGuard';
import {getDuplicateLabelHint} from '@/models/objects';
import {listUnmarkedTargets} from '@/models/photoEditor/marks';

import {EntryField} from '../components/EntryField';
import {EntryStatus} from '../components/EntryStatus';
import {KindButton} from '../components/KindButton';
import {ObjectSuggestions} from '../components/ObjectSuggestions';
import type {EditorState} from '../hooks/usePhotoEditor';

/** The form of a pin series. It is a low bar, not a sheet, so the photo stays in view above the keyboard. */
export function PinEntryBar({editor}: {editor: EditorState}) {
  const {series, zoneMarks, photo} = editor;
  const {objects} = editor.editedZone;
  const {form, draft} = series;
  const [name, label] = useWatch({
    control: form.control,
    name: ['name', 'physicalLabel'],
  });
  const unpinnedObjects = listUnmarkedTargets(objects, zoneMarks, photo.id);
  useUnsavedChangesGuard(series.hasTypedText());

  useEffect(() => {
    if (draft) {
      form.setFocus('name');
    }
  }, [draft, form]);

  function submitLabel() {
    form.setFocus('name');
    if (name.trim() !== '') {
      void series.submitEntry();
    }
  }

  return (
    <FormProvider {...form}>
      <View className="gap-1.5 py-2">
        {unpinnedObjects.length > 0 && (
          <ObjectSuggestions
            objects={unpinnedObjects}
            typedName={name}
            onSelect={series.pinExistingObject}
          />
        )}
        <View className="flex-row gap-2 px-3">
          <EntryField
            name="name"
            label="Name"
            className="flex-1"
            onSubmitEditing={series.submitEntry}
          />
          <EntryField
            name="physicalLabel"
            label="Label"
            aria-label="Physical label"
            className="w-[22%]"
            placeholder="e.g. B1"
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            onSubmitEditing={submitLabel}
          />
          <KindButton onMenuClosed={() => form.setFocus('name')} />
          <Field label="Save">
            <IconButton
              label="Save"
              icon={Check}
              color="white"
              className="w-auto min-w-11 grow rounded-control bg-ember"
              onPress={series.submitEntry}
            />
          </Field>
        </View>
        <EntryStatus
          series={series}
          hint={getDuplicateLabelHint(label ?? '', objects)}
        />
      </View>
    </FormProvider>
  );
}
