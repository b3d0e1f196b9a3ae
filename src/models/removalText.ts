import {formatCount, formatCounts} from './displayText';

export interface ZoneContentCounts {
  childZoneCount: number;
  photoCount: number;
  objectCount: number;
  documentCount: number;
  serviceEntryCount: number;
}

export interface PhotoMarkCounts {
  pinCount: number;
  regionCount: number;
}

export interface ObjectPlacementCounts {
  pinCount: number;
  anchorCount: number;
}

export function formatPhotoMarks(counts: PhotoMarkCounts): string {
  return formatCounts([
    [counts.pinCount, 'pin'],
    [counts.regionCount, 'area'],
  ]);
}

export function describePhotoDeletion(counts: PhotoMarkCounts): string {
  const marks = formatPhotoMarks(counts);
  return marks
    ? `This also deletes the ${marks} on it. The objects and zones themselves are kept. You cannot undo this.`
    : 'It has no pins or areas. You cannot undo this.';
}

export function describeZoneDeletion(counts: ZoneContentCounts): string {
  const contents = formatCounts([
    [counts.childZoneCount, 'child zone'],
    [counts.photoCount, 'photo'],
    [counts.objectCount, 'object'],
    [counts.documentCount, 'document'],
    [counts.serviceEntryCount, 'service entry', 'service entries'],
  ]);
  return contents
    ? `This also deletes the ${contents} inside it. You cannot undo this.`
    : 'This zone is empty. You cannot undo this.';
}

/** Returns null if the move removes nothing. */
export function describeObjectMove(
  counts: ObjectPlacementCounts,
): string | null {
  const placements = formatCounts([
    [counts.pinCount, 'pin'],
    [counts.anchorCount, 'AR label'],
  ]);
  return placements
    ? `This removes its ${placements}. Its details and history move with it, and you can pin it again in the new zone.`
    : null;
}

/** Returns null if the move removes nothing. */
export function describeZoneMove(
  parentName: string,
  regionCount: number,
): string | null {
  return regionCount > 0
    ? `This removes its ${formatCount(regionCount, 'area')} on the photos of “${parentName}”. Everything inside the zone moves with it.`
    : null;
}
