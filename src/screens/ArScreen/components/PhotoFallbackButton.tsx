import {Button} from '@/components/Button';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** AR opens from a zone or a path, and both show photos. */
export function PhotoFallbackButton() {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Use photos instead"
      variant="secondary"
      onPress={navigation.goBack}
    />
  );
}
