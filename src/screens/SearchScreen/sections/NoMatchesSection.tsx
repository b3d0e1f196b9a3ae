import {NoMatches} from '@/components/search/NoMatches';
import {ObjectResultRow} from '@/components/search/ObjectResultRow';
import {SectionHeader} from '@/components/SectionHeader';
import {listEmergencyShutoffs} from '@/database/search/resultRows';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';

import {useOpenResult} from '../useOpenResult';

/** Keeps the shutoffs listed, because a guest may not know what the owner named them. */
export function NoMatchesSection() {
  const openResult = useOpenResult();
  const shutoffs = useDatabaseQuery(['allEmergencyShutoffs'], db =>
    listEmergencyShutoffs(db),
  );
  if (!shutoffs) {
    return null;
  }
  if (shutoffs.length === 0) {
    return <NoMatches />;
  }
  return (
    <>
      <NoMatches isCompact />
      <SectionHeader title="Emergency shutoffs" />
      {shutoffs.map(result => (
        <ObjectResultRow
          key={result.object.id}
          result={result}
          onPress={() => openResult(result)}
        />
      ))}
    </>
  );
}
