import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {findRow} from './rowQueries';
import {completeTask, listTasks, updateTask} from './tasks';

const MONTHLY = {
  type: 'recurring',
  intervalValue: 1,
  intervalUnit: 'month',
} as const;

async function seedLinkedTasks(fields = {}, taskCount = 1) {
  const storage = await openTestStorage();
  const builder = createHomeBuilder('Flat');
  const object = builder.addObject(builder.addZone('Cellar'), 'Boiler');
  for (let number = taskCount; number > 0; number -= 1) {
    builder.addTask(`Task ${number}`, '2027-01-31', {
      objectId: object.id,
      ...fields,
    });
  }
  await seedHome(storage, builder.record);
  return {db: storage.db, object, task: builder.record.tasks[0]};
}

function listServiceEntries(db) {
  return db.selectFrom('serviceEntries').selectAll().execute();
}

test('completing a one-time task marks it done, even if it carries an interval', async () => {
  const {db, task} = await seedLinkedTasks({...MONTHLY, type: 'one_time'});
  await completeTask(db, task, '2027-01-31');
  expect(await findRow(db, 'tasks', task.id)).toEqual({
    ...task,
    status: 'done',
  });
});

test('completing a recurring task keeps it open with the next due date', async () => {
  const {db, task} = await seedLinkedTasks(MONTHLY);
  await completeTask(db, task, '2027-01-31');
  expect(await findRow(db, 'tasks', task.id)).toEqual({
    ...task,
    dueDate: '2027-02-28',
  });
});

test.each([
  ['one-time', {}],
  ['recurring', MONTHLY],
])(
  'two completions of one occurrence of a %s task log one service entry',
  async (_, fields) => {
    const {db, task, object} = await seedLinkedTasks(fields);
    await Promise.all([
      completeTask(db, task, '2027-02-02'),
      completeTask(db, task, '2027-02-02'),
    ]);
    expect(await listServiceEntries(db)).toMatchObject([
      {objectId: object.id, date: '2027-02-02', description: 'Task 1'},
    ]);
  },
);

test('a task without an object logs nothing', async () => {
  const {db, task} = await seedLinkedTasks({objectId: null});
  await completeTask(db, task, '2027-01-31');
  expect(await listServiceEntries(db)).toEqual([]);
});

test('the task stays open if its service entry cannot be written', async () => {
  const {db, task} = await seedLinkedTasks();
  await db.schema.dropTable('serviceEntries').execute();
  await expect(completeTask(db, task, '2027-01-31')).rejects.toMatchObject({
    message: expect.stringContaining('no such table'),
  });
  expect(await findRow(db, 'tasks', task.id)).toEqual(task);
});

test.each([
  ['one-time', 'done', {title: 'Renamed'}],
  ['recurring', 'open', MONTHLY],
])('a done task saved as %s is %s', async (_, expected, changes) => {
  const {db, task} = await seedLinkedTasks({status: 'done'});
  const {id, status, notifyId, ...fields} = task;
  await updateTask(db, id, {...fields, ...changes});
  expect((await findRow(db, 'tasks', id)).status).toBe(expected);
});

test('tasks due on one day sort naturally by title', async () => {
  const {db} = await seedLinkedTasks({}, 11);
  const titles = (await listTasks(db)).map(task => task.title);
  expect(titles.slice(8)).toEqual(['Task 9', 'Task 10', 'Task 11']);
});

test('500 tasks and their object names take one query', async () => {
  const {db} = await seedLinkedTasks({}, 500);
  const transformQuery = jest.fn(({node}) => node);
  const tasks = await listTasks(
    db.withPlugin({
      transformQuery,
      transformResult: async ({result}) => result,
    }),
  );
  expect(tasks.filter(task => task.objectName === 'Boiler')).toHaveLength(500);
  expect(transformQuery).toHaveBeenCalledTimes(1);
});
