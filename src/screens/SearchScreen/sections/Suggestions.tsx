import {FlashList} from '@shopify/flash-list';
import {useAtom} from 'jotai';
import {memo} from 'react';

import {ObjectResultRow} from '@/components/search/ObjectResultRow';
import {SectionHeader} from '@/components/SectionHeader';
import {readSearchSuggestions} from '@/database/search/suggestions';
import {recentFindIdsAtom} from '@/atoms/recentFinds';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import type {ObjectResult} from '@/models/search/results';

import {SearchIntroduction} from './SearchIntroduction';

interface SuggestionsProps {
  onSelect(result: ObjectResult): unknown;
}

/** What an empty query lists: the emergency shutoffs, then the recent finds. */
export const Suggestions = memo(function Suggestions({
  onSelect,
}: SuggestionsProps) {
  const [recentFindIds, setRecentFindIds] = useAtom(recentFindIdsAtom);
  const suggestions = useDatabaseQuery(
    ['searchSuggestions', recentFindIds],
    db => readSearchSuggestions(db, recentFindIds),
    {keepsPreviousData: true},
  );
  if (!suggestions) {
    return null;
  }
  const {shutoffs, recentFinds, hasObjects} = suggestions;
  if (shutoffs.length + recentFinds.length === 0) {
    return <SearchIntroduction hasObjects={hasObjects} />;
  }

  function renderSuggestion({item}: {item: ObjectResult}) {
    return (
      <>
        {item === shutoffs[0] && (
          <SectionHeader title="Emergency shutoffs" isFirst />
        )}
        {item === recentFinds[0] && (
          <SectionHeader
            title="Recent finds"
            isFirst={shutoffs.length === 0}
            action={{
              label: 'Clear',
              icon: undefined,
              onPress: () => setRecentFindIds([]),
            }}
          />
        )}
        <ObjectResultRow
          result={item}
          testID="search-result"
          onPress={() => onSelect(item)}
        />
      </>
    );
  }

  return (
    <FlashList
      data={[...shutoffs, ...recentFinds]}
      renderItem={renderSuggestion}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});
