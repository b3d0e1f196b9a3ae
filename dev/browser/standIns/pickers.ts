import {createId} from '@/models/ids';
import type {PickedFile, Pickers} from '@/ports/pickers';

import {files} from './files';
import {writeFile} from './opfs';

function openFileChooser(
  options: {accept?: string; multiple?: boolean} = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function copyToTemporaryFile(file: File): Promise<PickedFile> {
  const path = `${files.temporaryDirectory}/${createId()}`;
  await files.makeDirectory(files.temporaryDirectory);
  await writeFile(path, file);
  return {path, name: file.name, mime: file.type || null};
}

export const pickers: Pickers = {
  async pickPhotos({allowMultiple}) {
    const chosenFiles = await openFileChooser({
      accept: 'image/*',
      multiple: allowMultiple,
    });
    return Promise.all(chosenFiles.map(copyToTemporaryFile));
  },
  async pickFile() {
    const [file] = await openFileChooser();
    return file ? copyToTemporaryFile(file) : null;
  },
};
