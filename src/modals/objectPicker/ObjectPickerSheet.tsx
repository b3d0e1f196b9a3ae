import CircleDot from 'lucide-react-native/icons/circle-dot';
import {useCallback} from 'react';

import {EmptyState} from '@/components/EmptyState';
import {SearchField} from '@/components/search/SearchField';
import {SearchResultList} from '@/components/search/SearchResultList';
import {Sheet} from '@/components/Sheet';
import {findRow} from '@/database/rowQueries';
import type {ObjectScope} from '@/database/search/searchRecords';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {useSearch} from '@/hooks/useSearch';
import {useServices} from '@/hooks/useServices';
import type {HomeObject} from '@/models/rows';
import type {SearchResult} from '@/models/search/results';

export interface ObjectRequest extends ObjectScope {
  title: string;
}

interface ObjectPickerSheetProps {
  request: ObjectRequest;
  onClose: CloseSheet<HomeObject>;
}

export function ObjectPickerSheet({
  request: {title, ...scope},
  onClose,
}: ObjectPickerSheetProps) {
  const {db} = useServices();
  const {query, setQuery, response, loadNextPage} = useSearch(scope);
  const selectResult = useCallback(
    async (result: SearchResult) => {
      if ('object' in result) {
        onClose((await findRow(db, 'objects', result.object.id)) ?? undefined);
      }
    },
    [db, onClose],
  );

  if (response?.foldedQuery === '' && response.results.length === 0) {
    return (
      <Sheet title={title} onDismiss={onClose}>
        <EmptyState
          icon={CircleDot}
          title="No objects to choose from"
          message="Add an object to a zone first, then choose it here."
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onDismiss={onClose} isFullHeight>
      <SearchField query={query} onChangeQuery={setQuery} />
      {response && (
        <SearchResultList
          response={response}
          onSelect={selectResult}
          onEndReached={loadNextPage}
        />
      )}
    </Sheet>
  );
}
