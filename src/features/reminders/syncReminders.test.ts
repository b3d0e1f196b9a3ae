import {listReminderTasks} from '@/database/tasks';
import {addInterval, getCalendarDay} from '@/models/calendarDay';
import {getFirstReminderDay} from '@/models/tasks/reminderRules';

import {createLocalSchedule} from '../../../dev/localReminders';
import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../../test/support/testStorage';
import {syncReminders} from './syncReminders';

function listDays(firstDay, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addInterval(firstDay, index, 'day'),
  );
}

/** The clock starts at noon on 8 January 2027. */
async function createFixture(dueDates) {
  const storage = await openTestStorage();
  const builder = createHomeBuilder('Flat');
  dueDates.forEach(dueDate => builder.addTask('Descale', dueDate));
  await seedHome(storage, builder.record);
  const clock = {getNow: jest.fn(() => new Date('2027-01-08T12:00'))};
  const values = new Map();
  const reminders = createLocalSchedule(
    {
      getString: key => values.get(key),
      setString: (key, value) => values.set(key, value),
    },
    clock,
  );
  const ports = {clock, reminders};
  const readTasks = () =>
    listReminderTasks(storage.db, getFirstReminderDay(clock.getNow()));
  return {
    db: storage.db,
    ports,
    readTasks,
    syncFromDatabase: async () => syncReminders(ports, await readTasks()),
    listPendingDays: () =>
      reminders
        .listPending()
        .map(({fireAt}) => getCalendarDay(new Date(fireAt))),
  };
}

test('of 200 tasks, the nearest 60 get reminders', async () => {
  const fixture = await createFixture(listDays('2027-01-01', 200).reverse());
  await fixture.syncFromDatabase();
  expect(fixture.listPendingDays()).toEqual(listDays('2027-01-09', 60));
});

test('later tasks get reminders as earlier ones pass', async () => {
  const fixture = await createFixture(listDays('2027-01-01', 200));
  await fixture.syncFromDatabase();
  fixture.ports.clock.getNow.mockReturnValue(new Date('2027-02-01T08:00'));
  await fixture.syncFromDatabase();
  expect(fixture.listPendingDays()).toEqual(listDays('2027-02-01', 60));
});

test('after 09:00, tasks due today do not count towards the limit', async () => {
  const fixture = await createFixture([
    ...Array(70).fill('2027-01-08'),
    '2027-06-01',
  ]);
  await fixture.syncFromDatabase();
  expect(fixture.listPendingDays()).toEqual(['2027-06-01']);
});

test('replacing all 60 reminders loses none to the system limit', async () => {
  const fixture = await createFixture(listDays('2027-01-09', 120));
  await fixture.syncFromDatabase();
  await fixture.db
    .updateTable('tasks')
    .set({status: 'done'})
    .where('dueDate', '<', '2027-03-10')
    .execute();
  await fixture.syncFromDatabase();
  expect(fixture.listPendingDays()).toEqual(listDays('2027-03-10', 60));
});

test('a reminder whose time passes during the sync is skipped', async () => {
  const {ports, readTasks, listPendingDays} = await createFixture(
    listDays('2027-01-09', 2),
  );
  const tasks = await readTasks();
  ports.clock.getNow.mockReturnValue(new Date('2027-01-09T09:00'));
  await syncReminders(ports, tasks);
  expect(listPendingDays()).toEqual(['2027-01-10']);
});

test('a failed reminder is reported after the others are scheduled', async () => {
  const fixture = await createFixture(listDays('2027-01-09', 2));
  jest
    .spyOn(fixture.ports.reminders, 'scheduleReminder')
    .mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(fixture.syncFromDatabase()).rejects.toThrow('Scheduling failed');
  expect(fixture.listPendingDays()).toEqual(['2027-01-10']);
});

test('of two concurrent syncs, the later one decides the result', async () => {
  const {ports, readTasks, listPendingDays} = await createFixture(
    listDays('2027-01-09', 3),
  );
  const tasks = await readTasks();
  await Promise.all([
    syncReminders(ports, tasks),
    syncReminders(ports, tasks.slice(2)),
  ]);
  expect(listPendingDays()).toEqual(['2027-01-11']);
});
