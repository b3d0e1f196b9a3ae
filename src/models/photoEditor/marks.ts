import type {Point, Rect} from '../geometry';
import {createId} from '../ids';
import type {HomeObject, Zone} from '../rows';

/** What gestures need to know about a mark. */
export interface MarkShape {
  id: string;
  type: 'pin' | 'region';
  /** In photo fractions. A pin has no width or height. */
  bounds: Rect;
}

export interface PinMark extends MarkShape {
  type: 'pin';
  photoId: string;
  target: HomeObject;
}

export interface RegionMark extends MarkShape {
  type: 'region';
  photoId: string;
  target: Zone;
}

/** A pin or a region, with the row that it points to. */
export type Mark = PinMark | RegionMark;

export type MarkEdit =
  | {action: 'add'; mark: Mark; isTargetNew: boolean}
  | {action: 'move'; mark: Mark; newBounds: Rect}
  | {action: 'remove'; mark: Mark};

/** In points, at every zoom. */
export const PIN_DIAMETER = 18;

/** The id of the shape that is on the photo but has no target yet. */
export const DRAFT_ID = 'draft';

export function createPinBounds({x, y}: Point): Rect {
  'worklet';
  return {x, y, w: 0, h: 0};
}

export function createPinMark(
  photoId: string,
  target: HomeObject,
  position: Point,
): PinMark {
  const bounds = createPinBounds(position);
  return {id: createId(), type: 'pin', photoId, target, bounds};
}

export function createRegionMark(
  photoId: string,
  target: Zone,
  bounds: Rect,
): RegionMark {
  return {id: createId(), type: 'region', photoId, target, bounds};
}

export function describeObject({name, physicalLabel}: HomeObject): string {
  return physicalLabel === null ? name : `${name}, ${physicalLabel}`;
}

/** Returns the accessible name of a mark. */
export function describeMark({type, target}: Mark): string {
  return type === 'pin' ? describeObject(target) : `${target.name} area`;
}

/** Idempotent, so `marks` may or may not include `edit` already. */
export function applyMarkEdit(marks: Mark[], edit: MarkEdit): Mark[] {
  const {id} = edit.mark;
  switch (edit.action) {
    case 'add':
      return marks.some(mark => mark.id === id) ? marks : [...marks, edit.mark];
    case 'move':
      return marks.map(mark =>
        mark.id === id ? {...mark, bounds: edit.newBounds} : mark,
      );
    case 'remove':
      return marks.filter(mark => mark.id !== id);
  }
}

/** Lists the `targets` that have no mark on `photoId`. Those with no mark at all come first. */
export function listUnmarkedTargets<Target extends {id: string}>(
  targets: readonly Target[],
  marks: readonly Mark[],
  photoId: string,
): Target[] {
  const markedIds = new Set(marks.map(mark => mark.target.id));
  const idsOnPhoto = new Set(
    marks.filter(mark => mark.photoId === photoId).map(mark => mark.target.id),
  );
  return [
    ...targets.filter(({id}) => !markedIds.has(id)),
    ...targets.filter(({id}) => markedIds.has(id) && !idsOnPhoto.has(id)),
  ];
}
