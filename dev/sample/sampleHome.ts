import {createHomeBuilder} from './homeBuilder';

export function createSampleHome(now: Date) {
  // NOT_IMPLEMENTED
  return {
    record: createHomeBuilder('Sample house', {createdAt: now.toISOString()})
      .record,
    svgByPhotoId: {},
  };
}
