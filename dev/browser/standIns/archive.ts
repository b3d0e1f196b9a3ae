import {BlobReader} from '@zip.js/zip.js';

import {createZipArchive} from '../../zipArchive';
import {files} from './files';
import {listFilePaths, readFile, writeFile} from './opfs';

export const archive = createZipArchive({
  openReader: async path => new BlobReader(await readFile(path)),
  writeFile,
  makeDirectory: files.makeDirectory,
  listFiles: async directory =>
    listFilePaths()
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1)),
});
