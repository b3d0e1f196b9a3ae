import {useCallback, useState} from 'react';

import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {useServices} from '@/hooks/useServices';
import type {CameraController} from '@/ports/camera';
import type {PickedFile} from '@/ports/pickers';

/** The state of the camera and the temporary files captured since it opened. */
export function useCameraSession() {
  const {files} = useServices();
  const [controller, setController] = useState<CameraController | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [captures, setCaptures] = useState<PickedFile[]>([]);
  const [reviewedCapture, setReviewedCapture] = useState<PickedFile | null>(
    null,
  );

  const handleError = useCallback(() => {
    setController(null);
    setHasFailed(true);
  }, []);

  async function capturePhoto() {
    if (!controller) {
      return;
    }
    setIsCapturing(true);
    try {
      const capture = {
        path: await controller.capturePhoto(),
        name: `Photo ${captures.length + 1}.jpg`,
        mime: 'image/jpeg',
      };
      setCaptures([...captures, capture]);
      setReviewedCapture(capture);
    } finally {
      setIsCapturing(false);
    }
  }

  async function discardCaptures(discarded: readonly PickedFile[]) {
    setCaptures(captures.filter(capture => !discarded.includes(capture)));
    setReviewedCapture(null);
    await Promise.all(
      discarded.map(({path}) => discardTemporaryPath(files, path)),
    );
  }

  return {
    captures,
    /** The latest capture, while it covers the live preview. */
    reviewedCapture,
    isReady: controller !== null,
    isCapturing,
    hasFailed,
    handleReady: setController,
    handleError,
    capturePhoto,
    discardCaptures,
    endReview: () => setReviewedCapture(null),
    restartCamera: () => setHasFailed(false),
  };
}

export type CameraSession = ReturnType<typeof useCameraSession>;
