import {createTaskFormValues, taskFormSchema} from './taskForm';

function parseForm(changes) {
  const values = createTaskFormValues(
    {
      homeId: 'home',
      dueDate: '2027-01-31',
      title: 'Descale',
      type: 'recurring',
    },
    null,
  );
  return taskFormSchema.safeParse({...values, ...changes});
}

test.each(['0', '100', '', ' ', '-1', '1.5', '1,5', '1e1', '0x10', 'two'])(
  'the interval "%s" gets a message on its field',
  intervalValue => {
    expect(parseForm({intervalValue}).error.issues).toMatchObject([
      {path: ['intervalValue'], message: 'Enter a whole number from 1 to 99.'},
    ]);
  },
);

test.each([
  ['1', 1],
  ['99', 99],
  [' 03 ', 3],
])('the interval "%s" is saved as %i', (intervalValue, expected) => {
  expect(parseForm({intervalValue}).data.intervalValue).toBe(expected);
});

test('a one-time task drops an invalid interval', () => {
  expect(parseForm({type: 'one_time', intervalValue: '0'}).data).toMatchObject({
    intervalValue: null,
    intervalUnit: null,
  });
});

test('a blank title and an invalid interval are reported together', () => {
  const {issues} = parseForm({title: ' ', intervalValue: '0'}).error;
  expect(issues.map(issue => issue.path)).toEqual([
    ['title'],
    ['intervalValue'],
  ]);
});
