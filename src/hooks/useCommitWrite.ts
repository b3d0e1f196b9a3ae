import {
  type Query,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {useCallback} from 'react';

import {finishWrite} from '@/features/storage/finishWrite';
import type {Services} from '@/ServicesContext';

import {useServices} from './useServices';

// A second write would otherwise cancel the first one's refresh and let it settle early.
const refreshMutex = new Mutex();

function isDatabaseQuery(query: Query): boolean {
  return query.meta?.readsDatabase === true;
}

async function refreshQueries(queryClient: QueryClient) {
  // A stale cached row would become the initial values of the next form that reads it.
  queryClient.removeQueries({
    predicate: isDatabaseQuery,
    type: 'inactive',
  });
  await queryClient.cancelQueries({predicate: isDatabaseQuery});
  await queryClient.invalidateQueries({predicate: isDatabaseQuery});
}

/** Every write goes through the returned function, which settles once open screens are up to date. */
export function useCommitWrite() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async <Result>(
      writeData: (services: Services) => Promise<Result>,
    ): Promise<Result> => {
      try {
        return await writeData(services);
      } finally {
        await finishWrite(services);
        await refreshMutex.runExclusive(() => refreshQueries(queryClient));
      }
    },
    [services, queryClient],
  );
}
