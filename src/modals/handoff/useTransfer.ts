import {useEffect, useRef, useState} from 'react';

import {CancelledError} from '@/features/handoff/progress';
import type {ProgressOptions} from '@/ports/archive';

/** Progress is reported for every file, but the screen renders once a step. */
const PROGRESS_STEP_COUNT = 20;

export type Transfer = ReturnType<typeof useTransfer>;

/** The state of a cancellable export or import. Leaving the screen cancels it. */
export function useTransfer() {
  const controller = useRef<AbortController | null>(null);
  /** Null while nothing is running. */
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function runTransfer(
    operation: (options: ProgressOptions) => Promise<void>,
  ): Promise<void> {
    if (controller.current) {
      return;
    }
    controller.current = new AbortController();
    setError(null);
    setFraction(0);
    try {
      await operation({
        signal: controller.current.signal,
        onProgress: value =>
          setFraction(
            Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
          ),
      });
    } catch (failure) {
      setError(failure instanceof CancelledError ? null : failure);
    } finally {
      controller.current = null;
      setFraction(null);
    }
  }

  return {
    fraction,
    isRunning: fraction !== null,
    error,
    runTransfer,
    cancelTransfer: () => controller.current?.abort(),
  };
}
