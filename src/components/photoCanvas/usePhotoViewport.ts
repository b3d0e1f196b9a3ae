import {useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import type {Point, Rect, Size} from '@/models/geometry';
import {
  convertToStage,
  fitFrame,
  revealFraction,
  zoomFrame,
} from '@/models/photoEditor/viewport';

export const FRAME_TIMING = {duration: 240, easing: Easing.out(Easing.cubic)};

const UNMEASURED_STAGE: Size = {width: 1, height: 1};
const UNMEASURED_FRAME: Rect = {x: 0, y: 0, w: 1, h: 1};

export interface CanvasPicture extends Size {
  uri: string;
}

/**
 * Holds the zoom and pan of `picture`. When the keyboard shrinks the stage, the
 * picture keeps its size and pans to keep the fraction `focus` in view.
 */
export function usePhotoViewport(picture: CanvasPicture, focus: Point | null) {
  const {size: measuredStage, onLayout} = useLayoutSize();
  const stage = measuredStage ?? UNMEASURED_STAGE;
  const frame = useSharedValue(UNMEASURED_FRAME);
  // Where `frame` comes to rest. React sees only this, so gestures render nothing.
  const [restingFrame, setRestingFrame] = useState(UNMEASURED_FRAME);
  const fittedUri = useRef<string>(null);

  function animateFrame(target: Rect) {
    frame.set(withTiming({...target}, FRAME_TIMING));
    setRestingFrame(target);
  }

  function zoomBy(factor: number) {
    const center = focus
      ? convertToStage(focus, restingFrame)
      : {x: stage.width / 2, y: stage.height / 2};
    const zoomed = zoomFrame(restingFrame, factor, center, stage);
    animateFrame(focus ? revealFraction(zoomed, focus, stage) : zoomed);
  }

  const updateFrame = useEffectEvent(() => {
    if (fittedUri.current === picture.uri) {
      zoomBy(1);
      return;
    }
    fittedUri.current = picture.uri;
    const fittedFrame = fitFrame(picture, stage);
    frame.set(fittedFrame);
    setRestingFrame(fittedFrame);
  });
  useLayoutEffect(() => {
    if (measuredStage) {
      updateFrame();
    }
  }, [measuredStage, picture.uri, focus]);

  return {
    picture,
    stage,
    frame,
    restingFrame,
    isReady: restingFrame !== UNMEASURED_FRAME,
    onLayout,
    setRestingFrame,
    zoomBy,
  };
}

export type PhotoViewport = ReturnType<typeof usePhotoViewport>;
