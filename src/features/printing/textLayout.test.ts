import fc from 'fast-check';

import {fitText, wrapText} from './textLayout';

test('wraps at spaces', () => {
  expect(wrapText('Main water valve', 60, 10).lines).toEqual([
    'Main water',
    'valve',
  ]);
});

test('keeps line breaks and drops blank lines', () => {
  expect(wrapText('Close\r\n\r\nOpen\tslowly', 200, 10).lines).toEqual([
    'Close',
    'Open slowly',
  ]);
});

test.each(['e\u0301', '👩🏽‍🔧', '🇬🇧'])(
  'never breaks inside the character %s',
  character => {
    expect(wrapText(character.repeat(2), 1, 10).lines).toEqual([
      character,
      character,
    ]);
  },
);

test('wrapping loses only whitespace', () => {
  const removeWhitespace = text => text.replace(/\s/g, '');
  const anyText = fc.string({
    unit: fc.oneof(fc.string(), fc.string({unit: 'grapheme'})),
  });
  fc.assert(
    fc.property(anyText, fc.integer({min: 1, max: 300}), (text, width) => {
      const {lines} = wrapText(text, width, 10);
      expect(removeWhitespace(lines.join(''))).toBe(removeWhitespace(text));
    }),
    {seed: 1},
  );
});

test('fitText reduces the font size until the text fits', () => {
  expect(fitText('0123456789', {width: 57, height: 18}, 14, 5)).toEqual({
    lines: ['0123456789'],
    fontSize: 10,
  });
});

test('fitText ends text that cannot fit with an ellipsis', () => {
  expect(fitText('0'.repeat(50), {width: 20, height: 7}, 14, 5).lines).toEqual([
    '00000…',
  ]);
});
