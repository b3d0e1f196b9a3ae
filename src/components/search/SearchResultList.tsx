import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ComponentType, memo, useLayoutEffect, useRef} from 'react';

import {Notice} from '@/components/Notice';
import {SectionHeader} from '@/components/SectionHeader';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import type {SearchResponse, SearchResult} from '@/models/search/results';

import {NoMatches} from './NoMatches';
import {ObjectResultRow} from './ObjectResultRow';
import {ZoneResultRow} from './ZoneResultRow';

interface SearchResultListProps {
  response: SearchResponse;
  onSelect(result: SearchResult): unknown;
  onEndReached(): void;
  EmptyComponent?: ComponentType;
}

/** Memoised, so that a keystroke re-renders the rows only once it is answered. */
export const SearchResultList = memo(function SearchResultList({
  response: {results, foldedQuery, isIndexCurrent},
  onSelect,
  onEndReached,
  EmptyComponent = NoMatches,
}: SearchResultListProps) {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [foldedQuery]);
  const firstZoneIndex = results.findIndex(result => 'zone' in result);

  function renderResult({item, index}: {item: SearchResult; index: number}) {
    const rowProps = {
      foldedQuery,
      testID: 'search-result',
      onPress: () => onSelect(item),
    };
    return 'object' in item ? (
      <ObjectResultRow result={item} {...rowProps} />
    ) : (
      <>
        {index === firstZoneIndex && (
          <SectionHeader title="Zones" isFirst={index === 0} />
        )}
        <ZoneResultRow result={item} {...rowProps} />
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={results}
      renderItem={renderResult}
      getItemType={item => ('object' in item ? 'object' : 'zone')}
      drawDistance={LIST_DRAW_DISTANCE}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // A new query replaces the list, so no row is worth keeping in view.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        isIndexCurrent ? null : (
          <Notice
            tone="warning"
            message="Your latest changes cannot be searched yet. Check that your iPhone has free space."
            className="mx-5 my-2"
          />
        )
      }
      ListEmptyComponent={EmptyComponent}
    />
  );
});
