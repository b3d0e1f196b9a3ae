import {type ComponentType, createContext} from 'react';

import type {Database} from '@/database/schema';
import type {Ports} from '@/ports';
import type {ArViewProps} from '@/ports/ar';
import type {CameraViewProps} from '@/ports/camera';
import type {DatePickerProps} from '@/ports/datePicker';
import type {PdfViewProps} from '@/ports/printing';

/** What an entry point passes to App. */
export interface PlatformServices extends Ports {
  views: {
    ArView: ComponentType<ArViewProps>;
    CameraView: ComponentType<CameraViewProps>;
    DatePicker: ComponentType<DatePickerProps>;
    PdfView: ComponentType<PdfViewProps>;
  };
}

export interface Services extends PlatformServices {
  db: Database;
}

export const ServicesContext = createContext<Services | null>(null);
