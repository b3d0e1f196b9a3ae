import {useEffect, useState} from 'react';

import {
  prepareReplacement,
  type ReplacementPicture,
} from '@/features/photos/replacePhoto';
import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {useServices} from '@/hooks/useServices';
import {describeFailure} from '@/models/errors';

interface Preparation {
  picture?: ReplacementPicture;
  failureMessage?: string;
}

/** Encodes the picked file, and removes the result when the screen closes. Both fields are absent meanwhile. */
export function useReplacementPicture(path: string, name: string): Preparation {
  const services = useServices();
  const [preparation, setPreparation] = useState<Preparation>({});
  useEffect(() => {
    const result: Promise<Preparation> = prepareReplacement(services, {
      path,
      name,
    }).then(
      picture => ({picture}),
      error => ({failureMessage: describeFailure(error)}),
    );
    void result.then(setPreparation);
    return () => {
      void result.then(
        ({picture}) =>
          picture && discardTemporaryPath(services.files, picture.path),
      );
    };
  }, [services, path, name]);
  return preparation;
}
