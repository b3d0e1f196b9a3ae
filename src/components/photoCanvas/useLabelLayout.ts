import {replaceEqualDeep} from '@tanstack/react-query';
import {useCallback, useMemo, useRef, useState} from 'react';

import type {Size} from '@/models/geometry';
import type {LabelPlacement} from '@/models/photoEditor/labelCandidates';
import {layOutLabels} from '@/models/photoEditor/labelLayout';
import type {Mark} from '@/models/photoEditor/marks';

import type {PhotoViewport} from './usePhotoViewport';

/** Lays out labels from their measured sizes, which depend on the script and the text size setting. */
export function useLabelLayout(
  marks: readonly Mark[],
  {restingFrame, stage}: PhotoViewport,
) {
  const [sizes, setSizes] = useState<Record<string, Size>>({});
  const pendingSizes = useRef<Record<string, Size>>(null);
  const lastPlacements = useRef<Record<string, LabelPlacement>>({});

  // Each label reports separately; one layout for each frame is enough.
  const onMeasure = useCallback((markId: string, size: Size) => {
    if (!pendingSizes.current) {
      pendingSizes.current = {};
      requestAnimationFrame(() => {
        const newSizes = pendingSizes.current;
        pendingSizes.current = null;
        setSizes(oldSizes => ({...oldSizes, ...newSizes}));
      });
    }
    pendingSizes.current[markId] = size;
  }, []);

  const {w: width, h: height} = restingFrame;
  const placements = useMemo(() => {
    const shapes = marks.map(mark => ({...mark, labelSize: sizes[mark.id]}));
    // An unchanged placement keeps its identity, so its label does not render.
    lastPlacements.current = replaceEqualDeep(
      lastPlacements.current,
      layOutLabels(shapes, {width, height}, stage),
    );
    return lastPlacements.current;
  }, [marks, sizes, width, height, stage]);
  return {placements, onMeasure};
}
