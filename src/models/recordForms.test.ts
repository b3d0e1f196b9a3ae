import {formatDecimal} from './decimalText';
import {
  createReadingFormSchema,
  createServiceEntryFormSchema,
} from './recordForms';

function parseReading(fields, decimalMark = '.') {
  const defaults = {name: 'Pressure', unit: 'bar', min: '', max: ''};
  return createReadingFormSchema(decimalMark).safeParse({
    ...defaults,
    ...fields,
  });
}

function parseCost(cost, decimalMark = '.') {
  return createServiceEntryFormSchema(decimalMark).safeParse({
    date: '2027-01-08',
    description: 'Serviced',
    cost,
  });
}

function listIssues({error}) {
  return error.issues.map(({path, message}) => `${path}: ${message}`);
}

test('stores a blank limit as null and 0 as a value', () => {
  expect(parseReading({min: ' ', max: '0'}).data).toMatchObject({
    min: null,
    max: 0,
  });
});

test('accepts a negative range', () => {
  expect(parseReading({min: '-22', max: '-18,5'}).data).toMatchObject({
    min: -22,
    max: -18.5,
  });
});

test('accepts a minimum that equals the maximum', () => {
  expect(parseReading({min: '100.0', max: '100'}).success).toBe(true);
});

test('rejects a minimum above a maximum of 0', () => {
  expect(listIssues(parseReading({min: '1', max: '0'}))).toEqual([
    'min: The minimum must not exceed the maximum.',
  ]);
});

test('reports text that is not a number on its own field only', () => {
  expect(listIssues(parseReading({min: '1', max: 'high'}))).toEqual([
    'max: Enter a number, such as 12.5.',
  ]);
});

test.each(['9007199254740993', '9'.repeat(400)])(
  'rejects a limit that a number would round (%#)',
  max => {
    expect(listIssues(parseReading({max}))).toEqual([
      'max: Use 15 digits or fewer.',
    ]);
  },
);

test.each([
  ['1,500', '.', 'cost: This could mean 1500 or 1.5. Type the one you mean.'],
  ['1.500', ',', 'cost: This could mean 1500 or 1,5. Type the one you mean.'],
])('names both meanings of %j with the mark "%s"', (cost, mark, expected) => {
  expect(listIssues(parseCost(cost, mark))).toEqual([expected]);
});

describe.each(['.', ','])('with the decimal mark "%s"', mark => {
  test.each(['1.125', '129.90', '0', '90071992547409931.01', null])(
    'saves the reopened cost %p unchanged',
    cost => {
      expect(parseCost(formatDecimal(cost, mark), mark).data.cost).toBe(cost);
    },
  );

  test.each([1.125, -0.001, 0, 1500, 1e-7, null])(
    'saves the reopened limit %p unchanged',
    min => {
      const reading = parseReading({min: formatDecimal(min, mark)}, mark);
      expect(reading.data.min).toBe(min);
    },
  );
});
