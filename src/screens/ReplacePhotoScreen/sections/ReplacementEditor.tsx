import Undo2 from 'lucide-react-native/icons/undo-2';
import {useMemo, useState} from 'react';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {MarkPopover} from '@/components/photoCanvas/MarkPopover';
import {PhotoCanvas} from '@/components/photoCanvas/PhotoCanvas';
import {usePhotoViewport} from '@/components/photoCanvas/usePhotoViewport';
import {ZoomButtons} from '@/components/photoCanvas/ZoomButtons';
import {Screen} from '@/components/Screen';
import {
  type ReplacementPicture,
  replacePhoto,
} from '@/features/photos/replacePhoto';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import {useUnsavedChangesGuard} from '@/modals/forms/useUnsavedChangesGuard';
import {
  applyMarkEdit,
  type Mark,
  type MarkEdit,
  type MarkShape,
} from '@/models/photoEditor/marks';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface ReplacementEditorProps {
  photoId: string;
  picture: ReplacementPicture;
  savedMarks: Mark[];
}

/** Shows the old photo's marks on `picture`. Adjustments stay in memory until they are confirmed. */
export function ReplacementEditor({
  photoId,
  picture,
  savedMarks,
}: ReplacementEditorProps) {
  const navigation = useAppNavigation();
  const {files} = useServices();
  const commitWrite = useCommitWrite();
  const {showToast} = useToast();
  const [edits, setEdits] = useState<MarkEdit[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const uri = files.getFileUri(picture.path);
  const viewport = usePhotoViewport({...picture, uri}, null);
  // A picture from the camera exists nowhere else, so it always counts as a change.
  const releaseGuard = useUnsavedChangesGuard(true);
  const marks = useMemo(
    () => edits.reduce(applyMarkEdit, savedMarks),
    [edits, savedMarks],
  );
  const selectedMark = marks.find(mark => mark.id === selectedId);

  function moveShape({id, bounds}: MarkShape) {
    const mark = marks.find(candidate => candidate.id === id);
    if (mark) {
      setEdits([...edits, {action: 'move', mark, newBounds: bounds}]);
    }
  }

  function removeMark(mark: Mark) {
    setSelectedId(null);
    setEdits([...edits, {action: 'remove', mark}]);
  }

  async function confirmReplacement() {
    await commitWrite(services =>
      replacePhoto(services, photoId, picture, edits),
    );
    releaseGuard();
    navigation.goBack();
    showToast('Photo replaced');
  }

  return (
    <Screen
      title="New photo"
      exitButton="close"
      isScrollable={false}
      headerActions={
        <>
          <ZoomButtons viewport={viewport} />
          <IconButton
            label="Undo"
            icon={Undo2}
            disabled={edits.length === 0}
            onPress={() => setEdits(edits.slice(0, -1))}
          />
        </>
      }
      footer={
        <>
          <AppText className="text-detail text-muted">
            {savedMarks.length > 0
              ? 'Drag the pins and areas to match this photo.'
              : 'This photo takes the place of the old one.'}
          </AppText>
          <Button label="Replace photo" onPress={confirmReplacement} />
        </>
      }>
      <PhotoCanvas
        description="New photo"
        viewport={viewport}
        marks={marks}
        editableShapes={marks}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onDrop={moveShape}>
        {selectedMark && (
          <MarkPopover
            key={selectedMark.id}
            mark={selectedMark}
            viewport={viewport}
            onRemove={() => removeMark(selectedMark)}
            onClose={() => setSelectedId(null)}
          />
        )}
      </PhotoCanvas>
    </Screen>
  );
}
