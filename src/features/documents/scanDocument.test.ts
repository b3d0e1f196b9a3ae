import {createTestPorts} from '../../../test/support/testStorage';
import {scanDocument} from './scanDocument';

test('a cancelled scan resolves with null', async () => {
  const {files} = createTestPorts();
  const scanner = {scanToPdf: async () => 'cancelled'};
  expect(await scanDocument({files, scanner})).toBeNull();
});

test('a full disk is reported before the scanner opens', async () => {
  const files = {...createTestPorts().files, getFreeBytes: async () => 0};
  const scanner = {scanToPdf: jest.fn()};
  await expect(scanDocument({files, scanner})).rejects.toThrow('Free up space');
  expect(scanner.scanToPdf).not.toHaveBeenCalled();
});
