import {Mutex} from 'async-mutex';

import {createFileName} from '@/models/fileName';
import type {Ports} from '@/ports';

import {discardTemporaryPath} from '../storage/temporaryFiles';
import type {PrintDocument} from './printDocument';

const BASE_TIMEOUT_MS = 20_000;
const TIMEOUT_PER_PAGE_MS = 1000;

const renderMutex = new Mutex();

function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF rendering timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Renders a PDF, named after its title, into `directory`, which the caller removes. Resolves with its path. */
export async function writePdf(
  {printer, files}: Pick<Ports, 'printer' | 'files'>,
  {title, html, pageSize, pageCount}: PrintDocument,
  directory: string,
): Promise<string> {
  const timeoutMs = BASE_TIMEOUT_MS + pageCount * TIMEOUT_PER_PAGE_MS;
  const renderedPath = await renderMutex.runExclusive(() =>
    applyTimeout(printer.renderPdf(html, pageSize), timeoutMs),
  );
  try {
    if (!(await files.getFileSize(renderedPath))) {
      throw new Error(`The rendered PDF is missing or empty: ${renderedPath}`);
    }
    const path = `${directory}/${createFileName(title, '.pdf')}`;
    await files.makeDirectory(directory);
    await files.moveFile(renderedPath, path);
    return path;
  } catch (error) {
    await discardTemporaryPath(files, renderedPath);
    throw error;
  }
}
