import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

import type {PrintDocument} from '@/features/printing/printDocument';
import {writePdf} from '@/features/printing/writePdf';
import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {useServices} from '@/hooks/useServices';
import {UserFacingError} from '@/models/errors';
import {createId} from '@/models/ids';

const FAILURE_MESSAGE =
  'The pages could not be prepared. Check that your iPhone has free space, then try again.';

/**
 * Returns the path of a PDF of `printDocument`, or null while it is rendered.
 * The file is removed once it is replaced or the screen closes.
 */
export function usePdfFile(printDocument: PrintDocument): string | null {
  const services = useServices();
  const {showBoundary} = useErrorBoundary();
  const [path, setPath] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const directory = `${services.files.temporaryDirectory}/${createId()}`;
    const rendering = writePdf(services, printDocument, directory).then(
      pdfPath => isCurrent && setPath(pdfPath),
      () => isCurrent && showBoundary(new UserFacingError(FAILURE_MESSAGE)),
    );
    return () => {
      isCurrent = false;
      setPath(null);
      rendering.then(() => discardTemporaryPath(services.files, directory));
    };
  }, [services, printDocument, showBoundary]);

  return path;
}
