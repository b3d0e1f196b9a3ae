import {addInterval} from '@/models/calendarDay';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {expect, test} from './support/fixtures';
import {
  addTask,
  getTaskRows,
  openTask,
  openTasksAt,
  setAppVisibility,
} from './support/taskSteps';
import {openHome} from './support/zoneSteps';

const NOW = '2027-01-08T12:00:00Z';

// Wide enough to show the dev controls, which list the pending reminders.
test.use({viewport: {width: 900, height: 900}});

function getPendingReminders(page) {
  return page.locator('#controls details button');
}

async function tapFirstReminder(page) {
  await page.getByText(/^Pending reminders/).click();
  await getPendingReminders(page).first().click();
}

test.describe('with permission undetermined', () => {
  test.use({timezoneId: 'UTC'});

  test('saving the first task asks for it and sets a reminder for 09:00', async ({
    app,
    page,
  }) => {
    await openTasksAt(app, NOW, createHomeBuilder('Flat').record);
    await expect(page.getByLabel('Notifications')).toHaveValue('undetermined');
    await addTask(app, 'Descale', '2027-02-01');
    await expect(getPendingReminders(page)).toHaveText([
      '1 Feb 2027, 09:00: Descale',
    ]);
  });

  test('a task due today and saved after 09:00 gets no reminder and no error', async ({
    app,
    page,
  }) => {
    await openTasksAt(app, NOW, createHomeBuilder('Flat').record);
    await addTask(app, 'Today', '2027-01-08');
    await addTask(app, 'Tomorrow', '2027-01-09');
    await expect(getPendingReminders(page)).toHaveText([
      '9 Jan 2027, 09:00: Tomorrow',
    ]);
    expect(await app.getText(/could not be set/).count()).toBe(0);
  });

  test('a denial keeps the task and shows a banner that opens Settings', async ({
    app,
    page,
  }) => {
    await app.setSwitch('promptAnswer', 'denied');
    await openTasksAt(app, NOW, createHomeBuilder('Flat').record);
    await addTask(app, 'Descale', '2027-02-01');
    await expect(app.getText('Reminders are off')).toBeVisible();
    await expect(getTaskRows(app)).toHaveCount(1);
    await app.expectAccessible();
    await Promise.all([
      page.waitForEvent('console', message =>
        message.text().includes('open system settings'),
      ),
      app.pressButton('Open Settings'),
    ]);
  });

  test('200 tasks that were never saved here get the nearest 60 reminders from the banner', async ({
    app,
    page,
  }) => {
    const flat = createHomeBuilder('Flat');
    for (let index = 0; index < 200; index += 1) {
      flat.addTask(`Task ${index}`, addInterval('2027-01-08', index, 'day'));
    }
    await openTasksAt(app, NOW, flat.record);
    await app.pressButton('Turn on reminders');
    await expect(getPendingReminders(page)).toHaveCount(60);
    await expect(getPendingReminders(page).last()).toHaveText(
      '9 Mar 2027, 09:00: Task 60',
    );
  });
});

test.describe('with a reminder pending', () => {
  test.beforeEach(async ({app, page}) => {
    const flat = createHomeBuilder('Flat');
    flat.addTask('Descale', '2027-02-01', {
      type: 'recurring',
      intervalValue: 1,
      intervalUnit: 'month',
    });
    await app.setSwitch('notificationPermission', 'granted');
    await openTasksAt(app, NOW, flat.record);
    await expect(getPendingReminders(page)).toHaveText([
      '1 Feb 2027, 09:00: Descale',
    ]);
  });

  test('an edit updates it', async ({app, page}) => {
    await openTask(app, 'Descale');
    await app.pressButton('Edit task');
    await app.getField('Title').fill('Flush');
    await app.pressButton('Save');
    await expect(getPendingReminders(page)).toHaveText([
      '1 Feb 2027, 09:00: Flush',
    ]);
  });

  test('a completion moves it to the next due date', async ({app, page}) => {
    await app.pressButton('Complete: Descale');
    await expect(getPendingReminders(page)).toHaveText([
      '1 Mar 2027, 09:00: Descale',
    ]);
  });

  test('deleting its task cancels it', async ({app, page}) => {
    await openTask(app, 'Descale');
    await app.pressButton('Delete task');
    await app.pressButton('Delete');
    await expect(getPendingReminders(page)).toHaveCount(0);
  });

  test('an imported copy of its task gets one too', async ({app, page}) => {
    await app.grantPro();
    await app.launchApp();
    await openHome(app, 'Flat');
    await app.pressButton('Export handoff');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.pressButton('Export'),
    ]);
    await page
      .getByLabel('AirDrop to the running app')
      .setInputFiles(await download.path());
    await app.pressButton('Import');
    await expect(getPendingReminders(page)).toHaveCount(2);
  });

  test('it follows a permission change made in the system settings', async ({
    app,
    page,
  }) => {
    for (const [status, expectedCount] of [
      ['denied', 0],
      ['granted', 1],
    ] as const) {
      await setAppVisibility(app, 'hidden');
      await app.setSwitch('notificationPermission', status);
      await setAppVisibility(app, 'visible');
      await expect(getPendingReminders(page)).toHaveCount(expectedCount);
    }
  });

  test('it moves to 09:00 in a new time zone', async ({page, context}) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Emulation.setTimezoneOverride', {
      timezoneId: 'Pacific/Kiritimati',
    });
    await page.clock.fastForward('01:00');
    await expect
      .poll(() =>
        page.evaluate(() =>
          JSON.parse(localStorage.getItem('localReminders.pending')),
        ),
      )
      .toMatchObject([{fireAt: Date.parse('2027-02-01T09:00+14:00')}]);
  });

  test('a tap opens its task', async ({app, page}) => {
    await app.openTab('Settings');
    await tapFirstReminder(page);
    await expect(app.getHeading('Descale')).toBeVisible();
  });

  test('a tap keeps an unsaved form underneath', async ({app, page}) => {
    await app.pressButton('Add task');
    await app.getField('Title').fill('Half typed');
    await app.pressButton('Close');
    await tapFirstReminder(page);
    await app.pressButton('Keep editing');
    await expect(app.getHeading('Descale')).toBeVisible();
    await app.pressButton('Go back');
    await expect(app.getField('Title')).toHaveValue('Half typed');
  });
});
