import {openChecklist, seedChecklist} from './support/checklistSteps';
import {expect, test} from './support/fixtures';

test.use({timezoneId: 'UTC'});

async function tickItem(page, name) {
  await page.getByRole('checkbox', {name}).click();
  await expect(page.getByRole('checkbox', {name})).toBeChecked();
}

test.beforeEach(async ({app, page}) => {
  await page.clock.install({time: '2027-01-08T12:00:00Z'});
  await seedChecklist(app, ['Water', 'Gas']);
  await app.pressButton('Run: Leaving');
  await tickItem(page, 'Gas');
});

test('an unfinished run is resumed after a relaunch', async ({app, page}) => {
  await app.launchApp();
  await app.openTab('Checklists');
  await app.pressButton('Resume: Leaving');
  await expect(page.getByRole('checkbox', {checked: true})).toHaveText(['Gas']);
  await app.expectAccessible();
});

test('a run resumed months later shows when it started', async ({
  app,
  page,
}) => {
  await app.pressButton('Go back');
  await page.clock.setSystemTime('2027-06-01T12:00:00Z');
  await app.pressButton('Resume: Leaving');
  await expect(app.getText(/^Started 8 Jan 2027/)).toBeVisible();
});

test('a fully ticked run finishes without a question', async ({app, page}) => {
  await tickItem(page, 'Water');
  await app.pressButton('Finish');
  await expect(app.getText('2 items · Last run 8 Jan 2027')).toBeVisible();
  await app.expectAccessible();
});

test('history keeps a run as it was, whatever is edited later', async ({
  app,
  page,
}) => {
  await app.pressButton('Finish');
  await app.pressButton('Finish anyway');
  await openChecklist(app, 'Leaving');
  await app.pressButton('Edit checklist');
  await app.getField('Item 1').fill('Renamed\nAdded');
  await app.pressButton('Options: Item 3');
  await app.pressButton('Remove item');
  await app.pressButton('Save');
  await expect(app.getHeading('History')).toBeVisible();
  await app.expectAccessible();
  await app.pressButton(/8 Jan 2027.*1 of 2 ticked/);
  await expect(page.getByTestId('run-record-item')).toHaveText([
    /Water\s*Not ticked/,
    /Gas\s*Ticked/,
  ]);
  await app.expectAccessible();
});

test('a linked item shows the path to its object', async ({app}) => {
  await app.pressButton('Show path: Main valve');
  await expect(app.getText(/Cellar/).first()).toBeVisible();
});

test('a discarded run leaves no history', async ({app}) => {
  await app.pressButton('Discard run');
  await app.pressButton('Discard');
  await expect(app.getText('2 items · Not run yet')).toBeVisible();
});

test('deleting the checklist deletes its runs', async ({app}) => {
  await app.pressButton('Go back');
  await openChecklist(app, 'Leaving');
  await app.pressButton('Delete checklist');
  await app.pressButton('Delete');
  await expect(app.getHeading('No checklists yet')).toBeVisible();
  expect(await app.executeSql('SELECT id FROM checklistRuns')).toEqual([]);
});
