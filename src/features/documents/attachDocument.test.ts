import {writeFileSync} from 'node:fs';

import {createBoilerHome} from '../../../test/support/boilerHome';
import {addGeotag} from '../../../test/support/handoff/packageBuilder';
import {openPhone, readMediaFile} from '../../../test/support/handoff/phone';
import {listStoredFiles} from '../../../test/support/testStorage';
import {attachFile} from './attachDocument';
import {viewDocument} from './viewDocument';

const {record, boiler} = createBoilerHome();
let phone;

beforeEach(async () => {
  phone = await openPhone(record);
});

async function createPickedFile(name, mime, content = 'content') {
  const path = `${phone.files.temporaryDirectory}/picked`;
  await phone.files.makeDirectory(phone.files.temporaryDirectory);
  writeFileSync(path, content);
  return {path, name, mime};
}

async function attachPickedFile(name, mime, content?) {
  return attachFile(
    phone,
    boiler.id,
    await createPickedFile(name, mime, content),
  );
}

test('stores a PDF unchanged', async () => {
  const {filePath} = await attachPickedFile('Manual.pdf', 'application/pdf');
  expect(readMediaFile(phone, filePath)).toBe('content');
});

test.each([
  ['Manual v1.2.PDF', 'Manual v1.2', '.PDF'],
  ['../保修 100%.docx', '../保修 100%', '.docx'],
  ['README', 'README', ''],
  ['.pdf', '.pdf', '.pdf'],
])(
  'takes only the title and extension from the name %j',
  async (name, title, extension) => {
    const document = await attachPickedFile(name, null);
    expect(document.title).toBe(title);
    expect(document.filePath.replace(/^media\/[\da-f-]{36}/, '')).toBe(
      extension,
    );
  },
);

test.each(['image/jpeg', 'image/heic'])(
  're-encodes %s at its full resolution',
  async mime => {
    const {filePath} = await attachPickedFile('Plate', mime);
    expect(readMediaFile(phone, filePath)).toBe('JPEG of 4000x3000');
  },
);

test('re-encodes a geotagged picture that has no type', async () => {
  const jpeg = addGeotag(Buffer.from('ffd8ffd9', 'hex'));
  const {filePath} = await attachPickedFile('attachment.dat', null, jpeg);
  expect(readMediaFile(phone, filePath)).toBe('JPEG of 4000x3000');
});

test('rejects an empty file by name', async () => {
  await expect(attachPickedFile('Manual.pdf', null, '')).rejects.toThrow(
    '“Manual.pdf” is empty',
  );
});

test.each(['application/pdf', 'image/jpeg'])(
  'leaves only the source of type %s when the row cannot be written',
  async mime => {
    const source = await createPickedFile('Manual', mime);
    await expect(attachFile(phone, 'missing', source)).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
    });
    expect(listStoredFiles(phone)).toEqual(['../tmp/picked']);
  },
);

test('viewing a document whose file is missing names it', async () => {
  const document = await attachPickedFile('Manual.pdf', null);
  await phone.files.removePath(
    `${phone.files.dataDirectory}/${document.filePath}`,
  );
  await expect(viewDocument(phone, document)).rejects.toThrow(
    'The file for “Manual” is no longer on this iPhone.',
  );
});
