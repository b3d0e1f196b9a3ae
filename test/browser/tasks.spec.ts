import {addInterval} from '@/models/calendarDay';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {expect, test} from './support/fixtures';
import {
  addTask,
  fillNewTask,
  getTaskRows,
  openTask,
  openTasksAt,
  pickObject,
  setAppVisibility,
} from './support/taskSteps';

const NOW = '2027-01-08T12:00:00Z';
const MONTHLY = {
  type: 'recurring',
  intervalValue: 1,
  intervalUnit: 'month',
} as const;

test.use({timezoneId: 'UTC'});

function createFlat() {
  const builder = createHomeBuilder('Flat');
  const boiler = builder.addObject(builder.addZone('Cellar'), 'Boiler');
  return {...builder, boiler};
}

function getGroupHeadings(page) {
  return page.getByRole('heading', {level: 2});
}

for (const {year, timezoneId, time, expected} of [
  {
    year: 2027,
    timezoneId: 'Pacific/Kiritimati',
    time: '00:30+14:00',
    expected: '28 Feb 2027',
  },
  {
    year: 2028,
    timezoneId: 'Pacific/Pago_Pago',
    time: '23:30-11:00',
    expected: '29 Feb 2028',
  },
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test(`acceptance 4: a monthly task completed on 31 Jan is next due ${expected}`, async ({
      app,
    }) => {
      await openTasksAt(app, `${year}-01-31T${time}`, createFlat().record);
      await fillNewTask(app, 'Descale', `${year}-01-31`);
      await app.selectChoice('Recurring');
      await app.pressButton('Save');
      await expect(getTaskRows(app)).toContainText('Due today · Every month');
      await app.pressButton('Complete: Descale');
      await expect(
        app.getText(`Completed. Next due ${expected}.`),
      ).toBeVisible();
      await expect(getTaskRows(app)).toContainText(`Due ${expected}`);
    });
  });
}

test('acceptance 5: completing a linked one-time task marks it done and logs one service entry', async ({
  app,
}) => {
  const flat = createFlat();
  await openTasksAt(app, NOW, flat.record);
  await fillNewTask(app, 'Replace the seal', '2027-01-10');
  await app.pressButton('Object: None');
  await pickObject(app, 'Boiler');
  await app.pressButton('Save');
  await app.pressButton('Complete: Replace the seal');
  await expect(app.getHeading('All done')).toBeVisible();
  await app.selectChoice('Done');
  await expect(getTaskRows(app)).toHaveText(/Replace the seal.*Boiler.*Done/);
  expect(
    await app.executeSql(
      'SELECT objectId, date, description FROM serviceEntries',
    ),
  ).toEqual([
    {
      objectId: flat.boiler.id,
      date: '2027-01-08',
      description: 'Replace the seal',
    },
  ]);
});

test('with no home, the tab leads to Homes', async ({app}) => {
  await app.openTab('Tasks');
  await app.pressButton('Go to Homes');
  await expect(app.getHeading('Homes')).toBeVisible();
});

test('tasks are grouped by due date', async ({app, page}) => {
  const flat = createFlat();
  ['2027-01-15', '2027-01-14', '2027-01-07'].forEach(dueDate =>
    flat.addTask('Descale', dueDate),
  );
  await openTasksAt(app, NOW, flat.record);
  await expect(getGroupHeadings(page).or(getTaskRows(app))).toHaveText([
    'Overdue',
    /Due yesterday/,
    'Due this week',
    /Due in 6 days/,
    'Later',
    /Due 15 Jan 2027/,
  ]);
  await app.expectAccessible();
});

test.describe('with a task due today', () => {
  test.beforeEach(async ({app, page}) => {
    const flat = createFlat();
    flat.addTask('Descale', '2027-01-08', {
      objectId: flat.boiler.id,
      notes: 'Use citric acid',
    });
    await openTasksAt(app, NOW, flat.record);
    await expect(getGroupHeadings(page)).toHaveText(['Due this week']);
  });

  test('it becomes overdue at midnight', async ({page}) => {
    await page.clock.fastForward('12:00:00');
    await expect(getGroupHeadings(page)).toHaveText(['Overdue']);
  });

  test('it is overdue when the app returns the next day', async ({
    app,
    page,
  }) => {
    await setAppVisibility(app, 'hidden');
    await page.clock.setSystemTime('2027-01-09T07:00:00Z');
    await setAppVisibility(app, 'visible');
    await expect(getGroupHeadings(page)).toHaveText(['Overdue']);
  });

  test('an edit shows on its detail screen and keeps the other fields', async ({
    app,
  }) => {
    await openTask(app, 'Descale');
    await app.pressButton('Edit task');
    await app.selectChoice('Recurring');
    await app.getField('Interval').fill('6');
    await app.selectChoice('Weeks');
    await app.pressButton('Save');
    for (const text of [
      'Every 6 weeks',
      '8 Jan 2027',
      'Boiler',
      'Use citric acid',
    ]) {
      await expect(app.getText(text)).toBeVisible();
    }
    await app.expectAccessible();
  });

  test('it can be reopened after completion', async ({app}) => {
    await openTask(app, 'Descale');
    await app.pressButton('Complete');
    await app.pressButton('Reopen');
    await expect(app.getText('Due today')).toBeVisible();
  });

  test('it is deleted after a confirmation', async ({app}) => {
    await openTask(app, 'Descale');
    await app.pressButton('Delete task');
    await app.pressButton('Delete');
    await expect(app.getHeading('No tasks yet')).toBeVisible();
  });

  test('a completion that fails can be retried', async ({app}) => {
    await app.setSwitch('disk', 'full');
    await app.pressButton('Complete: Descale');
    await expect(app.getText(/nothing was changed/)).toBeVisible();
    await app.setSwitch('disk', 'normal');
    await app.pressButton('Complete: Descale');
    await expect(app.getHeading('All done')).toBeVisible();
  });
});

test('the second tap of a double tap does not complete the task that moved under it', async ({
  app,
  page,
}) => {
  const flat = createFlat();
  flat.addTask('First', '2027-01-08', MONTHLY);
  flat.addTask('Second', '2027-01-09', MONTHLY);
  flat.addTask('Third', '2027-01-10', MONTHLY);
  await openTasksAt(app, NOW, flat.record);
  // Both taps are sent from the page, so that machine load cannot stretch the gap between them.
  await app
    .getButton('Complete: First')
    .evaluate(async (button: HTMLElement) => {
      button.click();
      while (!document.body.textContent.includes('Due 8 Feb 2027')) {
        await new Promise(requestAnimationFrame);
      }
      await new Promise(resolve => setTimeout(resolve, 150));
      document
        .querySelector<HTMLElement>('[aria-label="Complete: Second"]')
        .click();
    });
  await app.pressButton('Complete: Third');
  await expect(page.getByText('Due 10 Feb 2027', {exact: true})).toBeVisible();
  expect(
    await app.executeSql('SELECT dueDate FROM tasks ORDER BY title'),
  ).toEqual([
    {dueDate: '2027-02-08'},
    {dueDate: '2027-01-09'},
    {dueDate: '2027-02-10'},
  ]);
});

test('an interval out of range gets a message and loses nothing typed', async ({
  app,
}) => {
  await openTasksAt(app, NOW, createFlat().record);
  await fillNewTask(app, 'Descale', '2027-03-01');
  await app.selectChoice('Recurring');
  for (const interval of ['0', '100']) {
    await app.getField('Interval').fill(interval);
    await app.pressButton('Save');
    await expect(
      app.getText('Enter a whole number from 1 to 99.'),
    ).toBeInViewport();
  }
  await app.expectAccessible();
  await app.getField('Interval').fill('99');
  await app.pressButton('Save');
  await expect(getTaskRows(app)).toHaveText(
    /Descale.*Due 1 Mar 2027 · Every 99 months/,
  );
});

test('with one home, the form does not ask for it', async ({app}) => {
  await openTasksAt(app, NOW, createFlat().record);
  await fillNewTask(app, 'Descale', '2027-03-01');
  await expect(app.getButton(/^Home:/)).toHaveCount(0);
});

test('a task added from an object is linked to it', async ({app}) => {
  const flat = createFlat();
  await app.seedHome(flat.record, {zone: flat.record.zones[0]});
  await app.getText('Boiler').click();
  await addTask(app, 'Descale', '2027-03-01');
  await expect(getTaskRows(app)).toContainText('Descale');
  expect(await app.executeSql('SELECT objectId FROM tasks')).toEqual([
    {objectId: flat.boiler.id},
  ]);
});

test('changing the home clears the object', async ({app}) => {
  const flat = createFlat();
  const {record: cabin} = createHomeBuilder('Cabin');
  flat.addTask('Descale', '2027-01-08', {objectId: flat.boiler.id});
  await app.seedHome(cabin);
  await openTasksAt(app, NOW, flat.record);
  await openTask(app, 'Descale');
  await app.pressButton('Edit task');
  await app.pressButton('Home: Flat');
  await app.pressButton('Cabin');
  await expect(app.getButton('Object: None')).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getHeading('Descale')).toBeVisible();
  expect(await app.executeSql('SELECT homeId, objectId FROM tasks')).toEqual([
    {homeId: cabin.home.id, objectId: null},
  ]);
});

test('a list of 200 tasks stays in position when its first task moves to the end', async ({
  app,
}) => {
  const flat = createFlat();
  for (let index = 0; index < 200; index += 1) {
    flat.addTask(`Task ${index}`, addInterval('2027-01-08', index, 'day'), {
      ...MONTHLY,
      intervalValue: 12,
    });
  }
  await openTasksAt(app, NOW, flat.record);
  await app.pressButton('Complete: Task 0');
  await expect(app.getButton('Complete: Task 0')).toHaveCount(0);
  await expect(app.getButton('Complete: Task 1')).toBeInViewport();
});
