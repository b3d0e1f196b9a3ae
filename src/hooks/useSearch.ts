import {useCallback, useState} from 'react';

import {
  type ObjectScope,
  SEARCH_PAGE_SIZE,
  searchRecords,
} from '@/database/search/searchRecords';

import {useDatabaseQuery} from './useDatabaseQuery';

/** `response` stays that of the previous query until the current query is answered. */
export function useSearch(scope?: ObjectScope) {
  const [request, setRequest] = useState({query: '', limit: SEARCH_PAGE_SIZE});
  const response = useDatabaseQuery(
    ['search', request, scope],
    db => searchRecords(db, {...request, scope}),
    {keepsPreviousData: true},
  );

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
