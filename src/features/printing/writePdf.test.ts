import {
  createTestPorts,
  listStoredFiles,
} from '../../../test/support/testStorage';
import {PAPER_SIZES} from './paper';
import {writePdf} from './writePdf';

let ports;
let directory;
beforeEach(() => {
  ports = createTestPorts();
  directory = `${ports.files.temporaryDirectory}/print`;
});
afterEach(() => jest.useRealTimers());

function createDocument(fields = {}) {
  return {
    title: 'Panel register',
    html: 'pages',
    pageSize: PAPER_SIZES.A4,
    pageCount: 1,
    ...fields,
  };
}

/** Writes the HTML as the PDF. As on the phone, an overlapping call replaces the pending HTML. */
function createPrinter() {
  let pendingHtml;
  let callCount = 0;
  return {
    async renderPdf(html) {
      pendingHtml = html;
      callCount += 1;
      const path = `${ports.rootDirectory}/${callCount}.pdf`;
      await new Promise(setImmediate);
      await ports.files.writeText(path, pendingHtml);
      return path;
    },
  };
}

function writeWith(printer, fields = {}) {
  return writePdf({...ports, printer}, createDocument(fields), directory);
}

test('names the file after the title, inside the given directory', async () => {
  const path = await writeWith(createPrinter(), {title: '../Hot/cold labels'});
  expect(path).toBe(`${directory}/Hot-cold labels.pdf`);
  expect(listStoredFiles(ports)).toEqual(['../tmp/print/Hot-cold labels.pdf']);
});

test('overlapping calls each get their own pages', async () => {
  const printer = createPrinter();
  const paths = await Promise.all(
    ['A4', 'Letter'].map(title => writeWith(printer, {title, html: title})),
  );
  expect(await Promise.all(paths.map(ports.files.readText))).toEqual([
    'A4',
    'Letter',
  ]);
});

test('rejects when the renderer resolves without writing a file', async () => {
  const printer = {renderPdf: async () => `${ports.rootDirectory}/missing.pdf`};
  await expect(writeWith(printer)).rejects.toThrow('missing or empty');
});

test('removes the rendered file when it cannot be moved', async () => {
  jest.spyOn(ports.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(writeWith(createPrinter())).rejects.toThrow('ENOSPC');
  expect(listStoredFiles(ports)).toEqual([]);
});

test('a render that never settles times out and does not block the next', async () => {
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  const stalledWrite = writeWith({
    renderPdf: () => new Promise(() => undefined),
  });
  const assertion = expect(stalledWrite).rejects.toThrow('timed out');
  await jest.advanceTimersByTimeAsync(60_000);
  await assertion;
  await expect(writeWith(createPrinter())).resolves.toMatch(
    /Panel register\.pdf$/,
  );
});
