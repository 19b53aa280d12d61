/** `denied` means that only the system's Settings app can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
