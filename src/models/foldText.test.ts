import fc from 'fast-check';

import {foldText} from './foldText';

test.each([
  ['French', 'Étagère', 'etagere'],
  ['decomposed accents', 'E\u0301tage\u0300re', 'Étagère'],
  ['German', 'STRAẞE Größe', 'strasse grosse'],
  ['Danish and Icelandic', 'Køkken Þvottur', 'kokken thvottur'],
  ['Polish', 'Łazienka', 'lazienka'],
  ['Turkish', 'İç ısıtıcı', 'IC ISITICI'],
  ['Vietnamese', 'Đồng hồ nước', 'dong ho nuoc'],
  ['Russian', 'Котёл', 'котел'],
  ['Greek', 'Θερμοσίφωνας', 'ΘΕΡΜΟΣΙΦΩΝΑΣ'],
  ['Hebrew points', 'בֶּרֶז', 'ברז'],
  ['Arabic vowels and tatweel', 'صِمَـــام', 'صمام'],
  ['Arabic hamza', 'أنبوب', 'انبوب'],
  ['katakana and hiragana', 'バルブ', 'ばるぶ'],
  ['half-width katakana', 'ﾊﾞﾙﾌﾞ', 'バルブ'],
  ['full-width Latin', 'Ｂ１２', 'b12'],
  ['curly quotes', 'd’arrêt “A”', `d'arret "a"`],
  ['dashes', 'a–b—c‑d', 'a-b-c-d'],
  ['fractions', '¾ valve', '3/4 valve'],
  ['invisible characters', '\u200eStop\u00adcock\u200b', 'stopcock'],
  ['whitespace', ' Main\u00a0\n valve ', 'main valve'],
])('folds %s', (_, storedText, typedText) => {
  expect(foldText(storedText)).toBe(foldText(typedText));
});

test.each([
  ['Hindi', 'कुल', 'कल'],
  ['Thai', 'ปิด', 'ปด'],
  ['Hangul', '물', '말'],
])('keeps the vowels of %s', (_, text, otherText) => {
  expect(foldText(text)).not.toBe(foldText(otherText));
});

test('a half-typed Hangul syllable is a prefix of the whole word', () => {
  expect(foldText('밸브').startsWith(foldText('밸ㅂ'))).toBe(true);
});

test('folding twice equals folding once', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
    {seed: 1, numRuns: 500},
  );
});
