import {formatCount} from '../displayText';
import type {HomeRecord} from '../homeRecord';

export function summarizeRecord({zones, photos, objects}: HomeRecord): string {
  return [
    formatCount(zones.length, 'zone'),
    formatCount(photos.length, 'photo'),
    formatCount(objects.length, 'object'),
  ].join(' · ');
}
