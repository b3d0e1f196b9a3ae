import {createObjectRow} from '../objects';
import {
  checklistFormSchema,
  createItemDraft,
  splitItemLines,
} from './checklistForm';

function parseItems(items) {
  return checklistFormSchema.parse({title: 'Winter', homeId: 'home', items})
    .items;
}

test('blank items are dropped', () => {
  const items = parseItems(
    ['', ' Drain the tap ', '  '].map(text => createItemDraft(text)),
  );
  expect(items).toMatchObject([{text: 'Drain the tap'}]);
});

test('a blank item with an object takes its name', () => {
  const object = createObjectRow({
    zoneId: 'zone',
    name: 'Main valve',
    kind: 'valve',
  });
  expect(parseItems([{...createItemDraft(), object}])).toMatchObject([
    {text: 'Main valve', objectId: object.id},
  ]);
});

test.each([
  ['One ', ['One ']],
  ['One\n', ['One', '']],
  ['One\r\nTwo\r\n\r\n  Three', ['One', 'Two', 'Three']],
  ['One\u2028Two', ['One', 'Two']],
])('%j splits into %j', (text, expected) => {
  expect(splitItemLines(text)).toEqual(expected);
});

test.each(['- ', '\t•\t', '- [ ] ', '* [x] ', '1. ', '12) '])(
  'pasted lines lose the list marker %j',
  marker => {
    expect(splitItemLines(`${marker}One\n${marker}Two`)).toEqual([
      'One',
      'Two',
    ]);
  },
);

test.each(['-5 °C: drain the tap', '1.5 bar', '2 valves'])(
  'the pasted line %j has no list marker',
  line => {
    expect(splitItemLines(`One\n${line}`)).toEqual(['One', line]);
  },
);

test('a typed line keeps its leading number', () => {
  expect(splitItemLines('1. floor valve')).toEqual(['1. floor valve']);
});
