import {createZipArchive} from '../../zipArchive';
import {files} from './files';
import {listFilePaths, readFile, writeFile} from './opfs';

export const archive = createZipArchive({
  readFile,
  writeFile,
  makeDirectory: files.makeDirectory,
  listFiles: async directory =>
    listFilePaths()
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1)),
});
