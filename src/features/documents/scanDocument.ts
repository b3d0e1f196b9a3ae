import {requireFreeSpace} from '@/features/handoff/freeSpace';
import {createId} from '@/models/ids';
import type {Ports} from '@/ports';
import type {PickedFile} from '@/ports/pickers';

/** Checked before scanning, because the scanner loses its pages if it cannot write them. */
const MIN_FREE_BYTES = 50e6;

/** Shows the scanner. Resolves with a temporary PDF, or with null on cancel. */
export async function scanDocument({
  files,
  scanner,
}: Pick<Ports, 'files' | 'scanner'>): Promise<PickedFile | null> {
  await requireFreeSpace(files, MIN_FREE_BYTES);
  await files.makeDirectory(files.temporaryDirectory);
  const path = `${files.temporaryDirectory}/${createId()}.pdf`;
  return (await scanner.scanToPdf(path)) === 'scanned'
    ? {path, name: 'Scan.pdf', mime: 'application/pdf'}
    : null;
}
