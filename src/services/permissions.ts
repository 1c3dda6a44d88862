/** Request `location` before `backgroundLocation`: Android refuses the second without the first. */
export type PermissionName = 'location' | 'backgroundLocation' | 'camera' | 'microphone';

/** `denied` may still be requested; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Shows no prompt. Android never reports `blocked` here, only from `requestPermission`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
