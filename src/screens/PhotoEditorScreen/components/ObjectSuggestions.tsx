import {ScrollView} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabelChip} from '@/components/LabelChip';
import {Touchable} from '@/components/Touchable';
import {foldText} from '@/models/foldText';
import {describeObject} from '@/models/photoEditor/marks';
import type {HomeObject} from '@/models/rows';

/** Further objects appear as the typed name filters the list. */
const MAX_SUGGESTION_COUNT = 20;

interface ObjectSuggestionsProps {
  objects: readonly HomeObject[];
  typedName: string;
  onSelect(object: HomeObject): unknown;
}

/** Existing objects that the new pin can be for, narrowed by the name being typed. */
export function ObjectSuggestions({
  objects,
  typedName,
  onSelect,
}: ObjectSuggestionsProps) {
  const words = foldText(typedName).split(' ');
  const matches = objects.filter(object => {
    const text = foldText(describeObject(object));
    return words.every(word => text.includes(word));
  });
  const hiddenCount = matches.length - MAX_SUGGESTION_COUNT;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="min-h-11 items-center gap-2 px-3">
      <AppText className="text-caption text-muted">
        {matches.length > 0 ? 'Existing' : 'This will be a new object.'}
      </AppText>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(object => (
        <Touchable
          key={object.id}
          aria-label={`Pin ${describeObject(object)}`}
          onPress={() => onSelect(object)}
          className="min-h-11 max-w-64 flex-row items-center gap-2 rounded-full bg-band px-4">
          {object.physicalLabel !== null && (
            <LabelChip label={object.physicalLabel} />
          )}
          <AppText numberOfLines={1} className="shrink text-detail font-medium">
            {object.name}
          </AppText>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <AppText className="text-caption text-muted">
          {`Type to find ${hiddenCount} more`}
        </AppText>
      )}
    </ScrollView>
  );
}
