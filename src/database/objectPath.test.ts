import fc from 'fast-check';

import {describeStep} from '@/models/path/directions';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {findObjectPath} from './objectPath';

let storage, builder, room, panel, breaker;

beforeEach(async () => {
  storage = await openTestStorage();
  builder = createHomeBuilder('Flat');
  room = builder.addZone('Cellar');
  panel = builder.addZone('Panel', room);
  breaker = builder.addObject(panel, 'Oven');
});

async function loadStepsByAngle(record = builder.record, object = breaker) {
  await seedHome(storage, record);
  return (await findObjectPath(storage.db, object.id)).stepsByAngle;
}

async function loadDirections() {
  const [steps] = await loadStepsByAngle();
  return steps.map(step => describeStep(step, breaker));
}

test('describes each marked step in words', async () => {
  builder.addRegion(builder.addPhoto(room), panel);
  builder.addPin(builder.addPhoto(panel), breaker, {x: 0.1, y: 0.9});
  expect(await loadDirections()).toEqual([
    {
      location: 'In Cellar',
      instruction: 'Find Panel',
      position: 'In the middle of the photo.',
      note: null,
    },
    {
      location: 'In Panel',
      instruction: 'Find Oven',
      position: 'At the bottom left of the photo.',
      note: null,
    },
  ]);
});

test('notes a missing region and a missing pin', async () => {
  builder.addPhoto(room);
  builder.addPhoto(panel);
  expect(await loadDirections()).toMatchObject([
    {note: 'Area not marked'},
    {note: 'This object has no pin'},
  ]);
});

test('a zone without a photo has only that note', async () => {
  const expected = {note: 'This zone has no photo', position: null};
  expect(await loadDirections()).toMatchObject([expected, expected]);
});

test('orders angles by the sortIndex of their photos', async () => {
  const secondPin = builder.addPin(
    builder.addPhoto(panel, {sortIndex: 5}),
    breaker,
  );
  const firstPin = builder.addPin(
    builder.addPhoto(panel, {sortIndex: 2}),
    breaker,
  );
  const stepsByAngle = await loadStepsByAngle();
  expect(stepsByAngle.map(steps => steps.at(-1).pin)).toEqual([
    firstPin,
    secondPin,
  ]);
});

test('leads to a pin on the photo of another zone', async () => {
  const garage = builder.addZone('Garage');
  const pin = builder.addPin(builder.addPhoto(garage), breaker);
  expect(await loadStepsByAngle()).toMatchObject([[{zone: garage, pin}]]);
});

test('returns null for a deleted object', async () => {
  expect(await findObjectPath(storage.db, breaker.id)).toBeNull();
});

test('each level uses its first marked photo, or else its first photo', async () => {
  const markedFlagsByLevel = fc.array(fc.array(fc.boolean(), {maxLength: 3}), {
    minLength: 1,
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(markedFlagsByLevel, async levels => {
      const home = createHomeBuilder('Random');
      levels.forEach(() => home.addZone('Zone', home.record.zones.at(-1)));
      const {zones} = home.record;
      const object = home.addObject(zones.at(-1), 'Target');
      const expectedSteps = levels.map((markedFlags, level) => {
        const nextZone = zones[level + 1];
        const photos = markedFlags.map(() => home.addPhoto(zones[level]));
        const markedPhotos = photos.filter((_, index) => markedFlags[index]);
        const [mark = null] = markedPhotos.map(photo =>
          nextZone
            ? home.addRegion(photo, nextZone)
            : home.addPin(photo, object),
        );
        return {
          zone: zones[level],
          photo: markedPhotos[0] ?? photos[0] ?? null,
          [nextZone ? 'region' : 'pin']: mark,
        };
      });
      const [steps] = await loadStepsByAngle(home.record, object);
      expect(steps).toMatchObject(expectedSteps);
    }),
    {seed: 17, numRuns: 60},
  );
});
