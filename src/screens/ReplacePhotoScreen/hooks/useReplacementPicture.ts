import {useEffect, useState} from 'react';

import {
  prepareReplacement,
  type ReplacementPicture,
} from '@/features/photos/replacePhoto';
import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {useServices} from '@/hooks/useServices';

/** Both fields are absent while the picture is being encoded. */
interface EncodingResult {
  picture?: ReplacementPicture;
  error?: unknown;
}

/** Encodes the picked file. It and the result are removed only when the screen closes, so a failure can be retried. */
export function useReplacementPicture(path: string, name: string) {
  const services = useServices();
  const [result, setResult] = useState<EncodingResult>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const pendingResult: Promise<EncodingResult> = prepareReplacement(
      services,
      {path, name},
    ).then(
      picture => ({picture}),
      error => ({error}),
    );
    void pendingResult.then(setResult);
    return () => {
      void pendingResult.then(
        ({picture}) =>
          picture && discardTemporaryPath(services.files, picture.path),
      );
    };
  }, [services, path, name, retryCount]);

  useEffect(
    () => () => {
      void discardTemporaryPath(services.files, path);
    },
    [services, path],
  );

  function retryEncoding() {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  return {...result, retryEncoding};
}
