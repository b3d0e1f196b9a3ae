import {useEffect, useState} from 'react';

import type {PdfViewProps} from '@/ports/printing';

import {readFile} from '../opfs';

async function loadPageImages(path: string): Promise<Blob[]> {
  const {extractPageImages} = await import('./rasterPdf');
  return extractPageImages(await readFile(path));
}

export function PdfView({path, onError}: PdfViewProps) {
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  // A click stands in for the phone's pinch.
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => {
    let isCurrent = true;
    loadPageImages(path).then(
      images => isCurrent && setPageUrls(images.map(URL.createObjectURL)),
      error => isCurrent && onError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [path, onError]);
  useEffect(() => () => pageUrls.forEach(URL.revokeObjectURL), [pageUrls]);

  return (
    <div
      role="region"
      aria-label="Pages"
      tabIndex={0}
      style={{flex: '1 1 0', overflow: 'auto', padding: '12px 12px 0'}}>
      {pageUrls.map((url, index) => (
        <img
          key={index}
          src={url}
          alt={`Page ${index + 1}`}
          onClick={() => setIsZoomed(!isZoomed)}
          style={{
            width: isZoomed ? '250%' : '100%',
            maxWidth: 'none',
            marginBottom: 12,
            cursor: isZoomed ? 'zoom-out' : 'zoom-in',
          }}
        />
      ))}
    </div>
  );
}
