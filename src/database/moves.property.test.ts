import fc from 'fast-check';

import {MAX_ZONE_DEPTH} from '@/models/breadcrumb';
import {UserFacingError} from '@/models/errors';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {addZoneChain} from '../../test/support/zoneChain';
import {moveZone} from './moves';
import {listHomeZones} from './zoneContents';

const chainDepthsArbitrary = fc.array(
  fc.integer({min: 1, max: MAX_ZONE_DEPTH}),
  {minLength: 1, maxLength: 3},
);
const movesArbitrary = fc.array(
  fc.record({zoneIndex: fc.nat(99), parentIndex: fc.nat(99)}),
  {minLength: 5, maxLength: 15},
);

/** The reference rule: every zone reaches the top level within the depth limit, which also excludes a cycle. */
function isValidTree(parentIdByZoneId) {
  return Object.keys(parentIdByZoneId).every(zoneId => {
    let ancestorId = zoneId;
    for (let step = 0; step < MAX_ZONE_DEPTH && ancestorId; step += 1) {
      ancestorId = parentIdByZoneId[ancestorId];
    }
    return ancestorId === null;
  });
}

/** Seeds a new home in which each child zone has a region on its parent's photo. */
async function seedChains(storage, chainDepths) {
  const builder = createHomeBuilder('Flat');
  for (const depth of chainDepths) {
    const chain = addZoneChain(builder, depth);
    chain
      .slice(1)
      .forEach((zone, index) =>
        builder.addRegion(builder.addPhoto(chain[index]), zone),
      );
  }
  await seedHome(storage, builder.record);
  return builder.record;
}

async function readTree(db, homeId) {
  const zones = await listHomeZones(db, homeId);
  const regions = await db
    .selectFrom('regions')
    .select('childZoneId')
    .where(
      'childZoneId',
      'in',
      zones.map(zone => zone.id),
    )
    .execute();
  return {
    parentIds: Object.fromEntries(
      zones.map(zone => [zone.id, zone.parentZoneId]),
    ),
    markedZoneIds: regions.map(region => region.childZoneId).sort(),
  };
}

function applyMove({parentIds, markedZoneIds}, zoneId, parentId) {
  const isParentUnchanged = parentIds[zoneId] === parentId;
  return {
    parentIds: {...parentIds, [zoneId]: parentId},
    markedZoneIds: markedZoneIds.filter(
      id => id !== zoneId || isParentUnchanged,
    ),
  };
}

test('a move is applied if it leaves a valid tree, and otherwise changes nothing', async () => {
  const storage = await openTestStorage();
  const {db} = storage;
  await fc.assert(
    fc.asyncProperty(
      chainDepthsArbitrary,
      movesArbitrary,
      async (chainDepths, moves) => {
        const {home, zones} = await seedChains(storage, chainDepths);
        const parentIds = [null, ...zones.map(zone => zone.id)];
        let expectedTree = await readTree(db, home.id);
        for (const {zoneIndex, parentIndex} of moves) {
          const zoneId = zones[zoneIndex % zones.length].id;
          const parentId = parentIds[parentIndex % parentIds.length];
          const movedTree = applyMove(expectedTree, zoneId, parentId);
          if (isValidTree(movedTree.parentIds)) {
            await moveZone(db, zoneId, parentId);
            expectedTree = movedTree;
          } else {
            await expect(moveZone(db, zoneId, parentId)).rejects.toThrow(
              UserFacingError,
            );
          }
          expect(await readTree(db, home.id)).toEqual(expectedTree);
        }
      },
    ),
    {seed: 6, numRuns: 50},
  );
});
