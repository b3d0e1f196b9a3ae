import fc from 'fast-check';

import {foldText} from '../foldText';
import {createExcerpt, splitMatches} from './highlight';
import {listWords} from './searchText';

function bracketMatches(text, query) {
  return splitMatches(text, listWords(foldText(query)))
    .map(span => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');
}

test.each([
  ['breaker kit', '[Kit]chen [breaker]'],
  ["d'arret", 'Vanne [d’arrêt] générale'],
  ['cafe', '[Cafe\u0301] valve'],
  ['strasse v', '[Straße] [V]entil'],
  ['stras', '[Straß]e'],
  ['котел', 'Газовый [котёл]'],
  ['水', '总[水]阀'],
  ['tap', '🚰👍🏽 [Tap]'],
  ['two-p', 'Dryer ([two-p]ole)'],
  ['.*', 'a[.*]b'],
  ['wat water', '[Water]'],
  ['zzz', 'Boiler'],
])('highlights %s as %s', (query, expected) => {
  expect(bracketMatches(expected.replace(/[[\]]/g, ''), query)).toBe(expected);
});

test('prefers word starts to other occurrences', () => {
  expect(bracketMatches('Breaker kitchen key', 'k')).toBe(
    'Breaker [k]itchen [k]ey',
  );
});

test('the spans always join to the original text', () => {
  const anyText = fc.string({unit: 'binary'});
  fc.assert(
    fc.property(anyText, anyText, (before, query) => {
      const spans = splitMatches(before + query, listWords(foldText(query)));
      expect(spans.map(span => span.text).join('')).toBe(before + query);
    }),
    {seed: 1},
  );
});

test('an excerpt keeps whole words on each side of the match', () => {
  const purpose =
    'Counter sockets, dishwasher, microwave oven and\nthe fridge in the scullery behind the pantry door';
  expect(createExcerpt(purpose, ['fridge'])).toBe(
    '…microwave oven and the fridge in the scullery behind the…',
  );
});
