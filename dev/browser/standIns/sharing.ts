import type {Sharing} from '@/ports/sharing';

import {readFile} from './opfs';

// A blob of another type, such as HTML or SVG, could run scripts in the preview's origin.
const VIEWABLE_MIME =
  /^(application\/pdf|text\/plain|image\/(jpeg|png|gif|webp))$/;

/** Copies the content, because the app removes its file as soon as sharing ends. */
async function createDetachedUrl(path: string, type: string): Promise<string> {
  const blob = await new Response((await readFile(path)).stream(), {
    headers: {'Content-Type': type},
  }).blob();
  return URL.createObjectURL(blob);
}

async function downloadFile(path: string) {
  const href = await createDetachedUrl(path, 'application/octet-stream');
  Object.assign(document.createElement('a'), {
    href,
    download: path.split('/').at(-1),
  }).click();
  return 'shared' as const;
}

export const sharing: Sharing = {
  shareFile: downloadFile,
  saveToFiles: downloadFile,
  async viewFile({path, mime}) {
    if (VIEWABLE_MIME.test(mime)) {
      window.open(await createDetachedUrl(path, mime));
    } else {
      await downloadFile(path);
    }
  },
};
