import type {ArSupport} from './ar';
import type {Archive} from './archive';
import type {Billing} from './billing';
import type {Clock} from './clock';
import type {Device} from './device';
import type {FileSystem} from './files';
import type {Geotags} from './geotags';
import type {ImageCodec} from './images';
import type {IncomingFiles} from './incomingFiles';
import type {KeyValueStore} from './keyValueStore';
import type {Permission} from './permission';
import type {Pickers} from './pickers';
import type {Printer} from './printing';
import type {Reminders} from './reminders';
import type {DocumentScanner} from './scanner';
import type {Sharing} from './sharing';
import type {SqlEngine} from './sql';

export interface Ports {
  ar: ArSupport;
  archive: Archive;
  /** Null in a build that cannot sell subscriptions. */
  billing: Billing | null;
  cameraPermission: Permission;
  clock: Clock;
  device: Device;
  files: FileSystem;
  geotags: Geotags;
  images: ImageCodec;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  pickers: Pickers;
  printer: Printer;
  reminders: Reminders;
  scanner: DocumentScanner;
  sharing: Sharing;
  sql: SqlEngine;
}
