import {keepPreviousData, type QueryKey, useQuery} from '@tanstack/react-query';

import type {Database} from '@/database/schema';

import {useServices} from './useServices';

/**
 * Returns the result of `readData`, or undefined while it first loads. It is
 * read again after every write. A failed read reaches the screen's error boundary.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (db: Database) => Promise<Data>,
  {keepsPreviousData = false} = {},
): Data | undefined {
  const {db} = useServices();
  return useQuery({
    queryKey,
    queryFn: () => readData(db),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    throwOnError: true,
    meta: {readsDatabase: true},
  }).data;
}
