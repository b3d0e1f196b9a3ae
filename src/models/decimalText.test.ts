import fc from 'fast-check';

import {convertToNumber, formatDecimal, parseDecimal} from './decimalText';

describe.each(['.', ','])('with the decimal mark "%s"', decimalMark => {
  test.each([
    ['19,99', '19.99'],
    ['19.99', '19.99'],
    ['1,234.50', '1234.50'],
    ['1.234,50', '1234.50'],
    ['1,234,567.891', '1234567.891'],
    ['1 234,50', '1234.50'],
    ['1\u202f234', '1234'],
    ['1’234.50', '1234.50'],
    ['1,5000', '1.5000'],
    ['0', '0'],
    ['-0', '0'],
    ['007', '7'],
    ['-18', '-18'],
    ['−0,5', '-0.5'],
    ['– 5', '-5'],
    ['+5', '5'],
    [',5', '0.5'],
    ['5.', '5'],
    [' 12 ', '12'],
    ['١٩٫٩٩', '19.99'],
    ['１２', '12'],
    ['12345678901234567890.10', '12345678901234567890.10'],
  ])('parses %j as %s', (text, decimal) => {
    expect(parseDecimal(text, decimalMark)).toEqual({status: 'valid', decimal});
  });

  test.each([
    'abc',
    '-',
    '.',
    '12 bar',
    '1e3',
    '0x10',
    'Infinity',
    '10²',
    '1/2',
    '1-2',
    '--1',
    '1 2',
    '1.2.3',
    '1,23.4',
    '1,234,56',
    '1,234.567,8',
  ])('rejects %j', text => {
    expect(parseDecimal(text, decimalMark)).toEqual({status: 'invalid'});
  });

  test('reads any formatted number back unchanged', () => {
    const numbers = fc.double({noNaN: true, noDefaultInfinity: true});
    fc.assert(
      fc.property(numbers, value => {
        const text = formatDecimal(value, decimalMark);
        const {decimal} = parseDecimal(text, decimalMark);
        return convertToNumber(decimal) === value;
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

test.each([
  ['1.500', '.', '1.500'],
  ['1,500', ',', '1.500'],
  ['1,234,567', '.', '1234567'],
  ['1.234.567', ',', '1234567'],
])('parses %j with the decimal mark "%s" as %s', (text, mark, decimal) => {
  expect(parseDecimal(text, mark)).toEqual({status: 'valid', decimal});
});

test.each([
  ['1,500', '.'],
  ['1.500', ','],
])('reports %j as ambiguous with the decimal mark "%s"', (text, mark) => {
  expect(parseDecimal(text, mark)).toEqual({
    status: 'ambiguous',
    decimals: ['1500', '1.500'],
  });
});

test('rejects a number that repeats the decimal mark of the phone', () => {
  expect(parseDecimal('1.234.567', '.')).toEqual({status: 'invalid'});
});

test.each([
  [0, '0'],
  [-1.125, '-1,125'],
  [1500, '1500'],
  [1e-7, '0,0000001'],
  [1e21, '1000000000000000000000'],
  ['129.90', '129,90'],
  [null, ''],
])('formats %p as %j', (value, expected) => {
  expect(formatDecimal(value, ',')).toBe(expected);
});
