import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type TabParams = {
  Homes: NavigatorScreenParams<{HomeList: undefined}> | undefined;
  Search: undefined;
  Tasks: undefined;
  Checklists: undefined;
  Settings: undefined;
};

/** Params are plain values, never rows or callbacks, so that a route can be restored. */
export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  HomeList: undefined;
  HomeDetail: {homeId: string};
  ZoneDetail: {zoneId: string};
  ZoneForm: {zoneId: string} | {homeId: string; parentZoneId: string | null};
  /** `objectIdToPin` and `zoneIdToMark` open the editor ready to place that pin or area. */
  PhotoEditor: {photoId: string; objectIdToPin?: string; zoneIdToMark?: string};
  ReplacePhoto: {photoId: string; sourcePath: string; sourceName: string};
  ObjectDetail: {objectId: string};
  ObjectForm: {objectId: string} | {zoneId: string};
  Path: {objectId: string};
  ExportHandoff: {homeId: string};
  ExportBackup: undefined;
  /** `isIncoming`: another app handed the file over, so it may be the only copy. */
  Import: {path: string; isIncoming: boolean};
  TaskDetail: {taskId: string};
  TaskForm: {taskId?: string; objectId?: string};
  ChecklistDetail: {checklistId: string};
  ChecklistForm: {checklistId?: string};
  ChecklistRun: {runId: string};
  PrintPreview:
    | {layout: 'register' | 'labels'; zoneId: string}
    | {layout: 'label'; objectId: string};
  /** With `targetObjectId` the view guides to that object; otherwise it browses. */
  Ar: {zoneId: string; targetObjectId?: string};
};

export type RouteProps<Name extends keyof RouteParams> = StackScreenProps<
  RouteParams,
  Name
>;
