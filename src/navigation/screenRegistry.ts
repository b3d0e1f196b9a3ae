import type {ComponentType} from 'react';

import {ArScreen} from '@/screens/ArScreen';
import {ChecklistDetailScreen} from '@/screens/ChecklistDetailScreen';
import {ChecklistFormScreen} from '@/screens/ChecklistFormScreen';
import {ChecklistRunScreen} from '@/screens/ChecklistRunScreen';
import {ExportBackupScreen} from '@/screens/ExportBackupScreen';
import {ExportHandoffScreen} from '@/screens/ExportHandoffScreen';
import {HomeDetailScreen} from '@/screens/HomeDetailScreen';
import {ImportScreen} from '@/screens/ImportScreen';
import {ObjectDetailScreen} from '@/screens/ObjectDetailScreen';
import {ObjectFormScreen} from '@/screens/ObjectFormScreen';
import {PathScreen} from '@/screens/PathScreen';
import {PhotoEditorScreen} from '@/screens/PhotoEditorScreen';
import {PrintPreviewScreen} from '@/screens/PrintPreviewScreen';
import {ReplacePhotoScreen} from '@/screens/ReplacePhotoScreen';
import {TaskDetailScreen} from '@/screens/TaskDetailScreen';
import {TaskFormScreen} from '@/screens/TaskFormScreen';
import {ZoneDetailScreen} from '@/screens/ZoneDetailScreen';
import {ZoneFormScreen} from '@/screens/ZoneFormScreen';

import type {RouteParams, RouteProps} from './routes';

export type ScreenRegistry = {
  [Name in keyof RouteParams]?: ComponentType<RouteProps<Name>>;
};

/** Registered in the Homes tab too, where they keep the tab bar within reach. */
export const BROWSING_SCREENS: ScreenRegistry = {
  HomeDetail: HomeDetailScreen,
  ZoneDetail: ZoneDetailScreen,
  ObjectDetail: ObjectDetailScreen,
};

export const FULL_SCREENS: ScreenRegistry = {
  Ar: ArScreen,
  ChecklistDetail: ChecklistDetailScreen,
  ChecklistForm: ChecklistFormScreen,
  ChecklistRun: ChecklistRunScreen,
  ExportBackup: ExportBackupScreen,
  ExportHandoff: ExportHandoffScreen,
  Import: ImportScreen,
  ObjectForm: ObjectFormScreen,
  Path: PathScreen,
  PhotoEditor: PhotoEditorScreen,
  PrintPreview: PrintPreviewScreen,
  ReplacePhoto: ReplacePhotoScreen,
  TaskDetail: TaskDetailScreen,
  TaskForm: TaskFormScreen,
  ZoneForm: ZoneFormScreen,
};

/** Their own horizontal drags would conflict with the swipe-back gesture. */
export const SCREENS_WITHOUT_BACK_GESTURE: (keyof RouteParams)[] = [
  'Path',
  'PhotoEditor',
  'ReplacePhoto',
];
