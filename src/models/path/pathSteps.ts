import type {Rect} from '../geometry';
import type {Photo, Pin, Region, Zone} from '../rows';

export interface PathStep {
  zone: Zone;
  /** Null when the zone has no photo. */
  photo: Photo | null;
  /** The zone to find next; null on the last step. */
  nextZone: Zone | null;
  /** The area of `nextZone` on `photo`. */
  region: Region | null;
  /** The object's pin on `photo`; only the last step has one. */
  pin: Pin | null;
}

interface PathRows {
  /** From the top level down to the zone where the path ends. */
  zones: readonly Zone[];
  /** The photos of `zones`, ordered by `sortIndex`. */
  photos: readonly Photo[];
  regions: readonly Region[];
  pin: Pin | null;
}

/** Returns one step for each zone. A step with nothing marked falls back to its zone's first photo. */
export function buildPathSteps({
  zones,
  photos,
  regions,
  pin,
}: PathRows): PathStep[] {
  return zones.map((zone, index) => {
    const nextZone = zones[index + 1] ?? null;
    const zonePhotos = photos.filter(photo => photo.zoneId === zone.id);
    const unmarkedStep = {
      zone,
      nextZone,
      photo: zonePhotos[0] ?? null,
      region: null,
      pin: null,
    };
    for (const photo of zonePhotos) {
      const region = regions.find(
        ({photoId, childZoneId}) =>
          photoId === photo.id && childZoneId === nextZone?.id,
      );
      if (region) {
        return {...unmarkedStep, photo, region};
      }
      if (!nextZone && pin?.photoId === photo.id) {
        return {...unmarkedStep, photo, pin};
      }
    }
    return unmarkedStep;
  });
}

/** Returns the marked part of the photo in fractions. A pin has no extent; an imported region may overhang. */
export function getTargetBounds({region, pin}: PathStep): Rect | null {
  if (region) {
    const {x, y, w, h} = region;
    return {x, y, w: Math.min(w, 1 - x), h: Math.min(h, 1 - y)};
  }
  return pin && {x: pin.x, y: pin.y, w: 0, h: 0};
}
