import Search from 'lucide-react-native/icons/search';
import {ScrollView} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Notice} from '@/components/Notice';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function SearchIntroduction({hasObjects}: {hasObjects: boolean}) {
  const navigation = useAppNavigation();
  return (
    <ScrollView
      contentContainerClassName="grow"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled">
      {hasObjects ? (
        <EmptyState
          icon={Search}
          title="What are you looking for?"
          message="Type a name, a label such as B12, or what it serves, such as fridge.">
          <Notice message="Objects marked as an emergency shutoff are listed here, with no typing." />
        </EmptyState>
      ) : (
        <EmptyState
          icon={Search}
          title="Nothing to find yet"
          message="Add a home’s breakers and valves, and Search will lead you to them photo by photo.">
          <Button
            label="Go to Homes"
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', {screen: 'Homes'})}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}
