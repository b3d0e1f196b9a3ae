import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {
  type ObjectScope,
  SEARCH_PAGE_SIZE,
  searchRecords,
} from '@/database/search/searchRecords';

import {useServices} from './useServices';

/** `response` stays that of the previous query until the current query is answered. */
export function useSearch(scope?: ObjectScope) {
  const {db} = useServices();
  const [request, setRequest] = useState({query: '', limit: SEARCH_PAGE_SIZE});
  const {data: response} = useQuery({
    queryKey: ['search', request, scope],
    queryFn: () => searchRecords(db, {...request, scope}),
    placeholderData: keepPreviousData,
    throwOnError: true,
    meta: {readsDatabase: true},
  });

  const loadNextPage = useCallback(() => {
    if (response?.hasMore) {
      const limit = response.results.length + SEARCH_PAGE_SIZE;
      setRequest(({query}) => ({query, limit}));
    }
  }, [response]);

  return {
    query: request.query,
    setQuery: (query: string) => setRequest({query, limit: SEARCH_PAGE_SIZE}),
    response,
    loadNextPage,
  };
}
