import {useEffect, useEffectEvent} from 'react';

import {createId} from '@/models/ids';
import type {CameraViewProps} from '@/ports/camera';

import {drawPanel} from '../../sample/pictures/panel';
import {files} from './files';
import {createSvgUri, rasterizeSvg} from './images';
import {writeFile} from './opfs';

/** An iPhone's 12 MP portrait capture. */
const CAPTURE_SIZE = {width: 3024, height: 4032};

async function capturePhoto(): Promise<string> {
  const path = `${files.temporaryDirectory}/${createId()}.jpg`;
  await files.makeDirectory(files.temporaryDirectory);
  await writeFile(path, await rasterizeSvg(drawPanel(), CAPTURE_SIZE));
  return path;
}

/** Shows and captures a drawn picture. */
export function CameraView({isActive, isTorchOn, onReady}: CameraViewProps) {
  const reportReady = useEffectEvent(() => onReady({capturePhoto}));
  useEffect(() => {
    if (isActive) {
      reportReady();
    }
  }, [isActive]);

  if (!isActive) {
    return null;
  }
  return (
    <img
      alt="Camera preview"
      src={createSvgUri(drawPanel())}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        filter: isTorchOn ? 'none' : 'brightness(0.75)',
      }}
    />
  );
}
