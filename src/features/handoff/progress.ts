import type {ProgressOptions} from '@/ports/archive';

/** The rejection value of an operation whose signal was aborted. */
export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled');
  }
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new CancelledError();
  }
}

/** Returns options for a step that covers the fractions `start` to `end` of the whole operation. */
export function scaleProgress(
  {signal, onProgress}: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return {
    signal,
    onProgress: fraction => onProgress(start + fraction * (end - start)),
  };
}

/** Sequential, so that no write is still running when a failure starts the clean-up. */
export async function processItems<Item>(
  items: readonly Item[],
  {signal, onProgress}: ProgressOptions,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    throwIfCancelled(signal);
    await processItem(item);
    onProgress((index + 1) / items.length);
  }
}
