import type {PlatformServices} from '@/ServicesContext';

import {createExifGeotags} from '../exifGeotags';
import {createLocalBilling} from '../localBilling';
import {arSupport, ArView} from './standIns/ar';
import {archive} from './standIns/archive';
import {CameraView} from './standIns/CameraView';
import {DatePicker} from './standIns/DatePicker';
import {createPermission, device, keyValueStore} from './standIns/device';
import {files} from './standIns/files';
import {images} from './standIns/images';
import {incomingFiles} from './standIns/incomingFiles';
import {loadFileUris, readFile} from './standIns/opfs';
import {pickers} from './standIns/pickers';
import {PdfView, printer} from './standIns/printing';
import {reminders} from './standIns/reminders';
import {scanner} from './standIns/scanner';
import {sharing} from './standIns/sharing';
import {sqlEngine} from './standIns/sql';
import {getSwitch} from './switches';

export async function createBrowserServices(): Promise<PlatformServices> {
  await loadFileUris();
  const clock = {getNow: () => new Date()};

  function getBillingMode() {
    const mode = getSwitch('billing');
    return mode === 'absent' ? 'fail' : mode;
  }

  return {
    ar: arSupport,
    archive,
    billing:
      getSwitch('billing') === 'absent'
        ? null
        : createLocalBilling({keyValueStore, clock, getMode: getBillingMode}),
    cameraPermission: createPermission('cameraPermission'),
    clock,
    device,
    files,
    geotags: createExifGeotags(readFile),
    images,
    incomingFiles,
    keyValueStore,
    pickers,
    printer,
    reminders,
    scanner,
    sharing,
    sql: sqlEngine,
    views: {ArView, CameraView, DatePicker, PdfView},
  };
}
