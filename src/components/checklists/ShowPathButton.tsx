import {Button} from '@/components/Button';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function ShowPathButton({object}: {object: HomeObject}) {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Show path"
      aria-label={`Show path: ${object.name}`}
      variant="plain"
      isCompact
      onPress={() => navigation.navigate('Path', {objectId: object.id})}
    />
  );
}
