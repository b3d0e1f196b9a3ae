import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {readPrintContent} from './printContent';

async function seedPanel() {
  const storage = await openTestStorage();
  const builder = createHomeBuilder('Flat');
  const cellar = builder.addZone('Cellar');
  const panel = builder.addZone('Panel', cellar);
  const relay = builder.addObject(
    builder.addZone('Box', builder.addZone('Empty cabinet', panel)),
    'Relay',
  );
  builder.addObject(builder.addZone('Sub-board', panel), 'Shed');
  builder.addObject(panel, 'Hob', {physicalLabel: 'B10'});
  builder.addObject(panel, 'Oven', {physicalLabel: 'B2'});
  builder.addObject(cellar, 'Pump');
  await seedHome(storage, builder.record);
  return {db: storage.db, panel, relay};
}

function listSectionNames({sections}) {
  const listNames = rows => rows.map(row => row.name);
  return sections.map(({zones, objects}) => [
    listNames(zones),
    listNames(objects),
  ]);
}

test('a zone has a section for itself and each descendant with objects, in natural order', async () => {
  const {db, panel} = await seedPanel();
  expect(
    listSectionNames(await readPrintContent(db, {zoneId: panel.id})),
  ).toEqual([
    [[], ['Oven', 'Hob']],
    [['Empty cabinet', 'Box'], ['Relay']],
    [['Sub-board'], ['Shed']],
  ]);
});

test('an object is printed alone', async () => {
  const {db, relay} = await seedPanel();
  expect(
    listSectionNames(await readPrintContent(db, {objectId: relay.id})),
  ).toEqual([[[], ['Relay']]]);
});

test.each([{zoneId: 'deleted'}, {objectId: 'deleted'}])(
  '%j has no content',
  async target => {
    const {db} = await openTestStorage();
    expect(await readPrintContent(db, target)).toBeNull();
  },
);
