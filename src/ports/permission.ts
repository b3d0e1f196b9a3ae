export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt only while the status is `undetermined`. */
  requestAccess(): Promise<PermissionStatus>;
}
