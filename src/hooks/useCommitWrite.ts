import {type Query, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import {finishWrite} from '@/features/storage/finishWrite';
import type {Services} from '@/ServicesContext';

import {useServices} from './useServices';

function isDatabaseQuery(query: Query): boolean {
  return query.meta?.readsDatabase === true;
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
        // A stale cached row would become the initial values of the next form that reads it.
        queryClient.removeQueries({
          predicate: isDatabaseQuery,
          type: 'inactive',
        });
        await queryClient.cancelQueries({predicate: isDatabaseQuery});
        await queryClient.invalidateQueries({predicate: isDatabaseQuery});
      }
    },
    [services, queryClient],
  );
}
