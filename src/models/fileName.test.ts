import fc from 'fast-check';

import {createFileName, getFileExtension} from './fileName';

test.each([
  ['Flat', 'Flat.homesys'],
  ['12/3 High St.', '12-3 High St.homesys'],
  ['Дача 🏡', 'Дача 🏡.homesys'],
  ['../../Flat', 'Flat.homesys'],
  ['.hidden', 'hidden.homesys'],
  ['Mum\n"and" Dad?', 'Mum and Dad.homesys'],
  ['...', 'Hearthpin.homesys'],
  ['CON', 'Hearthpin CON.homesys'],
  ['Aux. building', 'Hearthpin Aux. building.homesys'],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(createFileName(title, '.homesys')).toBe(expectedName);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  const titles = fc.string({unit: 'grapheme', maxLength: 200, size: 'max'});
  fc.assert(
    fc.property(titles, title => {
      const name = createFileName(title, '.homesys');
      expect(name).toMatch(/^[^./\\][^/\\]*\.homesys$/);
      expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
    }),
    {seed: 1},
  );
});

test.each([
  ['media/manual.v2.PDF', '.PDF'],
  ['media/v1.0/manual', ''],
  ['media/схема.чертёж', ''],
])('the extension of %j is %j', (path, expectedExtension) => {
  expect(getFileExtension(path)).toBe(expectedExtension);
});
