import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {useAction} from '@/hooks/useAction';
import {useConfirmDiscard} from '@/modals/forms/useConfirmDiscard';
import type {Point} from '@/models/geometry';
import {createObjectRow, getDefaultObjectKind} from '@/models/objects';
import {suggestNextLabel} from '@/models/photoEditor/labelSeries';
import {
  createPinBounds,
  createPinMark,
  DRAFT_ID,
  type MarkEdit,
  type MarkShape,
} from '@/models/photoEditor/marks';
import {type HomeObject, objectSchema, type Zone} from '@/models/rows';

import type {MarkHistory} from './useMarkHistory';

const entrySchema = objectSchema.pick({
  name: true,
  physicalLabel: true,
  kind: true,
});

function suggestEntry(zone: Zone, pinnedObjects: readonly HomeObject[]) {
  return {
    name: '',
    physicalLabel: suggestNextLabel(
      pinnedObjects.map(object => object.physicalLabel ?? ''),
    ),
    kind: pinnedObjects.at(-1)?.kind ?? getDefaultObjectKind(zone.type),
  };
}

/** A series starts with the first tap on the photo and keeps its form, and the keyboard, open until it is ended. */
export function usePinSeries(
  zone: Zone,
  photoId: string,
  {commitEdit}: MarkHistory,
) {
  const confirmDiscard = useConfirmDiscard();
  const [isActive, setIsActive] = useState(false);
  const [draft, setDraft] = useState<MarkShape | null>(null);
  const [pinnedObjects, setPinnedObjects] = useState<HomeObject[]>([]);
  const form = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: suggestEntry(zone, []),
  });

  function resetEntry(objects: HomeObject[]) {
    setDraft(null);
    setPinnedObjects(objects);
    form.reset(suggestEntry(zone, objects), {keepFieldsRef: true});
  }

  function removeFromSeries(objectId: string) {
    setPinnedObjects(objects => objects.filter(({id}) => id !== objectId));
  }

  /** A second tap moves the draft and keeps what was typed. */
  function placeDraft(position: Point) {
    setIsActive(true);
    setDraft({id: DRAFT_ID, type: 'pin', bounds: createPinBounds(position)});
    form.clearErrors('root');
  }

  /** Resets the form before the write finishes, so that the next tap and keystrokes are never dropped. */
  async function pinObject(object: HomeObject, isTargetNew: boolean) {
    if (!draft) {
      form.setError('root', {message: 'First tap the photo where it is.'});
      return;
    }
    const typedValues = form.getValues();
    resetEntry([...pinnedObjects, object]);
    const mark = createPinMark(photoId, object, draft.bounds);
    if (!(await commitEdit({action: 'add', mark, isTargetNew}))) {
      removeFromSeries(object.id);
      setIsActive(true);
      setDraft(draft);
      form.reset(typedValues, {keepFieldsRef: true, keepDefaultValues: true});
    }
  }

  const submitEntry = useAction(() =>
    form.handleSubmit(values => {
      void pinObject(createObjectRow({zoneId: zone.id, ...values}), true);
    })(),
  );

  function hasTypedText(): boolean {
    const {name, physicalLabel} = form.getValues();
    const suggestedLabel = suggestEntry(zone, pinnedObjects).physicalLabel;
    const isLabelTyped =
      Boolean(physicalLabel) && physicalLabel !== suggestedLabel;
    return name.trim() !== '' || isLabelTyped;
  }

  async function endSeries() {
    if (!hasTypedText() || (await confirmDiscard())) {
      setIsActive(false);
      resetEntry([]);
    }
  }

  /** Restores the previous label suggestion when `edit` added a pin of this series. */
  function revertEntry({mark}: MarkEdit) {
    const suggestedLabel = suggestEntry(zone, pinnedObjects).physicalLabel;
    const remaining = pinnedObjects.filter(({id}) => id !== mark.target.id);
    removeFromSeries(mark.target.id);
    if (form.getValues('physicalLabel') === suggestedLabel) {
      form.setValue(
        'physicalLabel',
        suggestEntry(zone, remaining).physicalLabel,
      );
    }
  }

  return {
    isActive,
    draft,
    pinnedObjects,
    form,
    placeDraft,
    removeDraft: () => setDraft(null),
    submitEntry,
    pinExistingObject: (object: HomeObject) => pinObject(object, false),
    hasTypedText,
    endSeries,
    revertEntry,
  };
}

export type PinSeries = ReturnType<typeof usePinSeries>;
