import type { PermissionKind, PermissionStatus } from '@/types/device';

export interface PermissionService {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the OS prompt if the OS still allows one, and resolves to the resulting status. */
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
