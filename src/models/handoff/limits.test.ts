import {formatByteCount} from './limits';

test.each([
  [0, '0 bytes'],
  [19_518, '19.5 KB'],
  [999_999, '1 MB'],
  [2_147_483_648, '2.1 GB'],
])('%d bytes are shown as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
