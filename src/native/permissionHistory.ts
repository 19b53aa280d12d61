import type { PermissionStatus } from '../platform/permissions';
import type { KeyValueStorage } from '../platform/storage';

/** Android reports a permission that was never requested in the same way as a refused one. */
export interface PermissionHistory {
  recordRequest(): Promise<void>;
  getStatus(isGranted: boolean): Promise<PermissionStatus>;
}

export function createPermissionHistory(
  storage: KeyValueStorage,
  permission: 'motion' | 'notifications',
): PermissionHistory {
  return {
    recordRequest: () => storage.setItem(permission, 'requested'),
    async getStatus(isGranted) {
      if (isGranted) {
        return 'granted';
      }
      return (await storage.getItem(permission)) ? 'denied' : 'undetermined';
    },
  };
}
