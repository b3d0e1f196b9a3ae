import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

import {canZoomIn, canZoomOut} from '@/models/photoEditor/viewport';

import {IconButton} from '../IconButton';
import type {PhotoViewport} from './usePhotoViewport';

const ZOOM_STEP = 2;

export function ZoomButtons({viewport}: {viewport: PhotoViewport}) {
  const {restingFrame, stage, isReady, zoomBy} = viewport;
  return (
    <>
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        disabled={!canZoomOut(restingFrame, stage)}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        disabled={!isReady || !canZoomIn(restingFrame, stage)}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </>
  );
}
