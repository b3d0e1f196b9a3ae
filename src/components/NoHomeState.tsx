import House from 'lucide-react-native/icons/house';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function NoHomeState({noun}: {noun: 'task' | 'checklist'}) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={House}
      title="Add a home first"
      message={`Every ${noun} belongs to a home. Create or import one, then come back here.`}>
      <Button
        label="Go to Homes"
        onPress={() => navigation.popTo('Tabs', {screen: 'Homes'})}
      />
    </EmptyState>
  );
}
