import {getRunItems} from '@/models/checklists/runs';

import {openTestStorage} from '../../test/support/testStorage';
import {
  findRunDetails,
  finishRun,
  startOrResumeRun,
  toggleRunItem,
} from './checklistRuns';
import {listChecklists, saveChecklist} from './checklists';
import {createHome} from './homes';

const NOW = new Date('2027-01-08T12:00:00Z');

/** Starts a run of the items "Water" and "Gas", with "Gas" ticked. */
async function startTestRun() {
  const {db} = await openTestStorage();
  const home = await createHome(db, 'Flat', NOW);
  const saveItems = (textsById: Record<string, string>) =>
    saveChecklist(db, 'checklist', {
      title: 'Leaving',
      homeId: home.id,
      items: Object.entries(textsById).map(([id, text]) => ({
        id,
        text,
        objectId: null,
      })),
    });
  await saveItems({water: 'Water', gas: 'Gas'});
  const runId = await startOrResumeRun(db, 'checklist', NOW);
  await toggleRunItem(db, runId, 'gas');

  async function readRunItems() {
    const {run, items} = await findRunDetails(db, runId);
    return getRunItems(run, items).map(({text, checked}) => [text, checked]);
  }

  return {db, runId, saveItems, readRunItems};
}

test('starting again resumes the unfinished run', async () => {
  const {db, runId} = await startTestRun();
  expect(await startOrResumeRun(db, 'checklist', NOW)).toBe(runId);
});

test('the run after a finished one starts with no ticks', async () => {
  const {db, runId} = await startTestRun();
  await finishRun(db, runId, NOW);
  const {run} = await findRunDetails(
    db,
    await startOrResumeRun(db, 'checklist', NOW),
  );
  expect(run).toMatchObject({finishedAt: null, checkedItemIds: []});
});

test('concurrent toggles of different items both apply', async () => {
  const {db, runId, readRunItems} = await startTestRun();
  await Promise.all(
    ['water', 'gas'].map(itemId => toggleRunItem(db, runId, itemId)),
  );
  expect(await readRunItems()).toEqual([
    ['Water', true],
    ['Gas', false],
  ]);
});

test('an unfinished run follows an edit and keeps its ticks', async () => {
  const {saveItems, readRunItems} = await startTestRun();
  await saveItems({gas: 'Gas off', lights: 'Lights'});
  expect(await readRunItems()).toEqual([
    ['Gas off', true],
    ['Lights', false],
  ]);
});

test('an edit does not change a finished run', async () => {
  const {db, runId, saveItems, readRunItems} = await startTestRun();
  await finishRun(db, runId, NOW);
  await saveItems({gas: 'Gas off', lights: 'Lights'});
  expect(await readRunItems()).toEqual([
    ['Water', false],
    ['Gas', true],
  ]);
});

test('a finished run ignores further writes', async () => {
  const {db, runId} = await startTestRun();
  await finishRun(db, runId, NOW);
  const expected = await findRunDetails(db, runId);
  await toggleRunItem(db, runId, 'water');
  await finishRun(db, runId, new Date('2028-01-01'));
  expect(await findRunDetails(db, runId)).toEqual(expected);
});

test('the summary counts items and unfinished runs, and has the last finish', async () => {
  const {db, runId} = await startTestRun();
  await finishRun(db, runId, NOW);
  await startOrResumeRun(db, 'checklist', NOW);
  expect(await listChecklists(db)).toMatchObject([
    {itemCount: 2, unfinishedRunCount: 1, lastFinishedAt: NOW.toISOString()},
  ]);
});
