import type {PlatformServices} from '@/ServicesContext';

import {arSupport, ArView} from './ar';
import {archive} from './archive';
import {cameraPermission, CameraView} from './camera';
import {clock} from './clock';
import {DatePicker} from './DatePicker';
import {device} from './device';
import {files} from './files';
import {geotags} from './geotags';
import {images} from './images';
import {incomingFiles} from './incomingFiles';
import {keyValueStore} from './keyValueStore';
import {pickers} from './pickers';
import {PdfView, printer} from './printing';
import {reminders} from './reminders';
import {scanner} from './scanner';
import {sharing} from './sharing';
import {sqlEngine} from './sql';

/** The iPhone's implementation of every port except billing, which each entry point supplies. */
export const nativeServices: Omit<PlatformServices, 'billing'> = {
  ar: arSupport,
  archive,
  cameraPermission,
  clock,
  device,
  files,
  geotags,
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
