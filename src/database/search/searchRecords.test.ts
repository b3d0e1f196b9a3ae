import {sql} from 'kysely';

import {finishWrite} from '@/features/storage/finishWrite';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../../test/support/testStorage';
import {deleteRow} from '../rowQueries';
import {searchRecords} from './searchRecords';

let storage;
beforeEach(async () => {
  storage = await openTestStorage();
});

/** Stores a home with one zone. Each of `objects` is a name or an object's fields. */
async function seedObjects(
  objects,
  {homeName = 'Flat', zoneName = 'Cellar'} = {},
) {
  const builder = createHomeBuilder(homeName);
  const zone = builder.addZone(zoneName);
  for (const object of objects) {
    const fields = typeof object === 'string' ? {name: object} : object;
    builder.addObject(zone, fields.name, fields);
  }
  await seedHome(storage, builder.record);
  return builder.record;
}

async function searchNames(query, options = {}) {
  const {results} = await searchRecords(storage.db, {query, ...options});
  return results.map(result => (result.object ?? result.zone).name);
}

describe('ranking', () => {
  test.each([
    ['B12', 'Kitchen breaker'],
    ['b 12', 'Kitchen breaker'],
    ['B–12', 'Kitchen breaker'],
    ['fridge', 'Kitchen breaker'],
    ['breaker kitchen', 'Kitchen breaker'],
    ["d'arret", 'Robinet d’arrêt'],
    ['v1', 'Robinet d’arrêt'],
    ['ФИЛЬТР', 'Фильтр насоса'],
    ['therm', 'Boiler'],
    ['7', 'Tumble dryer'],
    ['%', undefined],
    ['_', undefined],
  ])('the first result of %s is %s', async (query, expectedName) => {
    await seedObjects([
      {name: 'Workshop 7', physicalLabel: 'B120'},
      {name: 'B12 replacement'},
      {
        name: 'Kitchen breaker',
        physicalLabel: 'B12',
        purpose: 'Kettle and fridge',
      },
      {name: 'Tumble dryer', physicalLabel: '5/7'},
      {name: 'Robinet d’arrêt', physicalLabel: 'V-1'},
      {name: 'Фильтр насоса', physicalLabel: 'Ф1'},
      {name: 'Boiler', model: 'EcoTherm 30'},
    ]);
    expect((await searchNames(query))[0]).toBe(expectedName);
  });

  test('orders the five ranks, then zones', async () => {
    await seedObjects([], {zoneName: 'Zone B12'});
    await seedObjects([
      {name: 'Purpose', physicalLabel: '1', purpose: 'Feeds B12'},
      {name: 'Substring', physicalLabel: '2', model: 'XB12'},
      {name: 'Prefix (B12x)', physicalLabel: '3'},
      {name: 'Separated label', physicalLabel: 'B-12'},
      {name: 'Exact label', physicalLabel: 'b12'},
    ]);
    expect(await searchNames('B12')).toEqual([
      'Exact label',
      'Separated label',
      'Prefix (B12x)',
      'Substring',
      'Purpose',
      'Zone B12',
    ]);
  });

  test('ranks a query as its worst word', async () => {
    await seedObjects([
      {name: 'A garden', purpose: 'Tap'},
      'B garden stoptap',
      'C garden tap',
      'D garden',
    ]);
    expect(await searchNames('tap garden')).toEqual([
      'C garden tap',
      'B garden stoptap',
      'A garden',
    ]);
  });

  test('ranks a query with more matches than the limit', async () => {
    const commonObjects = Array(5).fill({name: 'A', purpose: 'Garden tap'});
    await seedObjects([...commonObjects, 'B garden stoptap', 'C garden tap']);
    expect(await searchNames('tap garden', {limit: 3})).toEqual([
      'C garden tap',
      'B garden stoptap',
      'A',
    ]);
  });

  test('sorts ties naturally, by label and then by name', async () => {
    await seedObjects([
      'Valve 10',
      'Valve 9',
      {name: 'Valve A', physicalLabel: 'B10'},
      {name: 'Valve Z', physicalLabel: 'B2'},
    ]);
    expect(await searchNames('valve')).toEqual([
      'Valve Z',
      'Valve A',
      'Valve 9',
      'Valve 10',
    ]);
  });

  test.each([
    ['13', ['Single']],
    ['1/3', ['Double']],
    ['1-3', ['Double']],
  ])('keeps a separator between digits for %s', async (query, expected) => {
    await seedObjects([
      {name: 'Double', physicalLabel: '1/3'},
      {name: 'Single', physicalLabel: '13'},
    ]);
    expect(await searchNames(query)).toEqual(expected);
  });

  test.each(['%', '_', '"', "'", '\\', '*', '[', '-', '🚰'])(
    'treats %s as ordinary text',
    async character => {
      await seedObjects([`Tap ${character} 1`, 'Tap x 1']);
      expect(await searchNames(character)).toEqual([`Tap ${character} 1`]);
    },
  );

  test('answers a query of 100 distinct words', async () => {
    const words = Array.from({length: 100}, (_, index) =>
      String.fromCodePoint(0x4e00 + index),
    );
    await seedObjects([{name: 'Tap', purpose: words.join('')}]);
    expect(await searchNames(words.join(' '))).toEqual(['Tap']);
  });
});

describe('results', () => {
  test('name the home and all six zones', async () => {
    const builder = createHomeBuilder('Flat');
    const zoneNames = ['A', 'B', 'C', 'D', 'E', 'F "1"'];
    builder.addObject(
      zoneNames.reduce((parent, name) => builder.addZone(name, parent), null),
      'Tap',
    );
    await seedHome(storage, builder.record);
    const {results} = await searchRecords(storage.db, {query: 'tap'});
    expect(results[0].locationNames).toEqual(['Flat', ...zoneNames]);
  });

  test.each([
    [50, false],
    [51, true],
  ])(
    'of %i matches fill one page, with hasMore %s',
    async (count, expected) => {
      await seedObjects(Array(count).fill('Tap'));
      const {results, hasMore} = await searchRecords(storage.db, {
        query: 'tap',
      });
      expect([results.length, hasMore]).toEqual([50, expected]);
    },
  );

  test('are empty for a blank query', async () => {
    await seedObjects(['Tap']);
    expect(await searchNames('  ')).toEqual([]);
  });
});

describe.each(['', 'tap', 'T1', 'tap a'])('a scope with query "%s"', query => {
  let flat;
  beforeEach(async () => {
    const createTap = name => ({name, physicalLabel: 'T1'});
    await seedObjects([createTap('Other tap')], {homeName: 'Other'});
    flat = await seedObjects(['Bath tap', 'Garden tap'].map(createTap), {
      zoneName: 'Taps',
    });
  });

  test('lists only the objects of its home', async () => {
    const scope = {homeId: flat.home.id};
    expect(await searchNames(query, {scope})).toEqual([
      'Bath tap',
      'Garden tap',
    ]);
  });

  test('omits excluded objects', async () => {
    const scope = {homeId: flat.home.id, excludedIds: [flat.objects[0].id]};
    expect(await searchNames(query, {scope})).toEqual(['Garden tap']);
  });
});

describe('the index', () => {
  test('is current after finishWrite', async () => {
    await seedObjects(['Tap']);
    await finishWrite(storage);
    expect(
      await storage.db.selectFrom('searchQueue').selectAll().execute(),
    ).toEqual([]);
  });

  test.each(['searchZones', 'searchEntries', 'searchTerms', 'searchPostings'])(
    'keeps nothing of a deleted home in %s',
    async table => {
      const {home} = await seedObjects([
        {name: 'Safe', physicalLabel: 'S1', purpose: 'Code 1234'},
      ]);
      await finishWrite(storage);
      await deleteRow(storage.db, 'homes', home.id);
      expect(await storage.db.selectFrom(table).selectAll().execute()).toEqual(
        [],
      );
    },
  );

  test('is still searched, and reported as outdated, when it cannot be written', async () => {
    await seedObjects(['Old tap']);
    await finishWrite(storage);
    await seedObjects(['New tap']);
    await sql`PRAGMA query_only = ON`.execute(storage.db);
    expect(await searchRecords(storage.db, {query: 'tap'})).toMatchObject({
      results: [{object: {name: 'Old tap'}}],
      isIndexCurrent: false,
    });
  });
});
