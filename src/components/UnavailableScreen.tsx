import SearchX from 'lucide-react-native/icons/search-x';

import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface UnavailableScreenProps {
  /** The query result: undefined while loading, null when the row does not exist. */
  data: null | undefined;
  /** What the screen shows, in lower case: "zone". */
  noun: string;
}

export function UnavailableScreen({data, noun}: UnavailableScreenProps) {
  return (
    <Screen title="">
      {data === null && (
        <EmptyState
          icon={SearchX}
          title={`This ${noun} was deleted`}
          message="Go back to carry on."
        />
      )}
    </Screen>
  );
}
