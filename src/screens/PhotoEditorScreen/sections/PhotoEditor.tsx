import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {usePhotoViewport} from '@/components/photoCanvas/usePhotoViewport';
import {ZoomButtons} from '@/components/photoCanvas/ZoomButtons';
import {Screen} from '@/components/Screen';
import {resolveMediaPath} from '@/features/storage/mediaFiles';
import {useSaveNavState} from '@/hooks/useSaveNavState';
import {useServices} from '@/hooks/useServices';

import {type EditorRequest, usePhotoEditor} from '../hooks/usePhotoEditor';
import {usePhotoMenu} from '../hooks/usePhotoMenu';
import {EditorCanvas} from './EditorCanvas';
import {PinEntryBar} from './PinEntryBar';
import {Toolbar} from './Toolbar';

export function PhotoEditor(request: EditorRequest) {
  const {zone, breadcrumb} = request.editedZone;
  const {files} = useServices();
  const editor = usePhotoEditor(request);
  const {photo, series} = editor;
  const showPhotoMenu = usePhotoMenu(photo);
  const uri = files.getFileUri(resolveMediaPath(files, photo.filePath));
  const viewport = usePhotoViewport(
    {uri, width: photo.width, height: photo.height},
    series.draft?.bounds ?? null,
  );
  useSaveNavState(breadcrumb, photo.id);

  const pinnedCount = series.pinnedObjects.length;
  const seriesTitle = pinnedCount === 0 ? 'New pin' : `${pinnedCount} pinned`;
  return (
    <Screen
      title={series.isActive ? seriesTitle : zone.name}
      isScrollable={false}
      headerActions={
        <>
          {series.isActive && <ZoomButtons viewport={viewport} />}
          <IconButton
            label="Undo"
            icon={Undo2}
            disabled={!editor.canUndo}
            onPress={editor.undoLastStep}
          />
          {series.isActive ? (
            <Button
              label={pinnedCount === 0 ? 'Cancel' : 'Done'}
              variant="secondary"
              isCompact
              className="mx-1"
              onPress={series.endSeries}
            />
          ) : (
            <IconButton
              label="Photo options"
              icon={Ellipsis}
              onPress={showPhotoMenu}
            />
          )}
        </>
      }>
      <EditorCanvas editor={editor} viewport={viewport} />
      {series.isActive ? (
        <PinEntryBar editor={editor} />
      ) : (
        <Toolbar editor={editor} viewport={viewport} />
      )}
    </Screen>
  );
}
