import {SearchField} from '@/components/search/SearchField';
import {SearchResultList} from '@/components/search/SearchResultList';
import {Screen} from '@/components/Screen';
import {useSearch} from '@/hooks/useSearch';

import {NoMatchesSection} from './sections/NoMatchesSection';
import {Suggestions} from './sections/Suggestions';
import {useOpenResult} from './useOpenResult';

export function SearchScreen() {
  const {query, setQuery, response, loadNextPage} = useSearch();
  const openResult = useOpenResult();
  return (
    <Screen title="Search" exitButton="none" isScrollable={false}>
      <SearchField query={query} onChangeQuery={setQuery} />
      {response?.foldedQuery ? (
        <SearchResultList
          response={response}
          onSelect={openResult}
          onEndReached={loadNextPage}
          EmptyComponent={NoMatchesSection}
        />
      ) : (
        <Suggestions onSelect={openResult} />
      )}
    </Screen>
  );
}
