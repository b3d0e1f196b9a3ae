import ImageOff from 'lucide-react-native/icons/image-off';
import {ActivityIndicator} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findPhotoMarks} from '@/database/marks/editorQueries';
import {UnreadablePictureError} from '@/features/photos/encodePicture';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {usePalette} from '@/hooks/usePalette';
import {describeFailure} from '@/models/errors';
import type {RouteProps} from '@/navigation/routes';

import {useReplacementPicture} from './hooks/useReplacementPicture';
import {ReplacementEditor} from './sections/ReplacementEditor';

export function ReplacePhotoScreen({
  navigation,
  route,
}: RouteProps<'ReplacePhoto'>) {
  const {photoId, sourcePath, sourceName} = route.params;
  const palette = usePalette();
  const {picture, error, retryEncoding} = useReplacementPicture(
    sourcePath,
    sourceName,
  );
  const savedMarks = useDatabaseQuery(['photoMarks', photoId], db =>
    findPhotoMarks(db, photoId),
  );
  if (!savedMarks) {
    return <UnavailableScreen data={savedMarks} noun="photo" />;
  }
  if (picture) {
    return (
      <ReplacementEditor
        photoId={photoId}
        picture={picture}
        savedMarks={savedMarks}
      />
    );
  }
  return (
    <Screen title="New photo" exitButton="close">
      {error === undefined ? (
        <ActivityIndicator
          aria-label="Preparing the photo"
          color={palette.muted}
          className="grow"
        />
      ) : (
        <EmptyState
          icon={ImageOff}
          title="The photo was not replaced"
          message={describeFailure(error)}>
          {!(error instanceof UnreadablePictureError) && (
            <Button label="Try again" onPress={retryEncoding} />
          )}
          <Button
            label="Keep the old photo"
            variant="secondary"
            onPress={navigation.goBack}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
