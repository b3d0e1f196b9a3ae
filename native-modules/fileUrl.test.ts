import {fileURLToPath} from 'node:url';

import fc from 'fast-check';

import {convertFileUrlToPath, convertPathToFileUrl} from './fileUrl';

const FILE_NAMES = [
  'Flat (1).homesys',
  'Flat #2?.homesys',
  '100% done.homesys',
  'A%20B.homesys',
  'Boiler + pump.pdf',
  'Котёл 总水阀 🏠.homesys',
];

test.each(FILE_NAMES)('a standard URL parser reads the URL of %s', name => {
  const path = `/var/mobile/Documents/${name}`;
  expect(fileURLToPath(convertPathToFileUrl(path))).toBe(path);
});

test('decodes the URL of a file in the Inbox', () => {
  expect(
    convertFileUrlToPath('file:///Documents/Inbox/Caf%C3%A9%20(1)+2.homesys'),
  ).toBe('/Documents/Inbox/Café (1)+2.homesys');
});

test('any path is unchanged by a round trip', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), name => {
      const path = `/data/${name}`;
      expect(convertFileUrlToPath(convertPathToFileUrl(path))).toBe(path);
    }),
    {seed: 1},
  );
});

test('rejects a URL with another scheme', () => {
  expect(() => convertFileUrlToPath('ph://asset')).toThrow('ph://asset');
});
