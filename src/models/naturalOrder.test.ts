import {sortNaturally, sortObjects} from './naturalOrder';

test.each([
  [['B1', 'b2', 'B10']],
  [['7A', '7B', '8']],
  [['0', '1', '5/7', '09', '10']],
  [['Eau', 'Étagère', 'Evier']],
])('sorts %j naturally', expected => {
  expect(sortNaturally([...expected].reverse(), text => text)).toEqual(
    expected,
  );
});

test('sorts labelled objects before unlabelled objects', () => {
  const expected = [
    {name: 'Oven', physicalLabel: '7'},
    {name: 'Hall', physicalLabel: '7A'},
    {name: 'Attic', physicalLabel: null},
  ];
  expect(sortObjects([...expected].reverse())).toEqual(expected);
});
