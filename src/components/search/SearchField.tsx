import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';

import {Input} from '@/components/form/Input';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';

/** Each word becomes an SQL condition, and SQLite limits their number. */
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({query, onChangeQuery}: SearchFieldProps) {
  return (
    <View className="mx-5 mb-2 justify-center">
      <Input
        testID="search-field"
        aria-label="Search"
        placeholder="Name, label or purpose"
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="px-11"
      />
      <View pointerEvents="none" className="absolute left-3">
        <Icon icon={Search} color="muted" size={20} />
      </View>
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon={CircleX}
          color="muted"
          onPress={() => onChangeQuery('')}
          className="absolute right-0.5"
        />
      )}
    </View>
  );
}
