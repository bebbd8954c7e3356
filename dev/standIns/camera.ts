import type { Camera, PermissionStatus } from '../../src/platform';

export interface MemoryCamera extends Camera {
  setPermission(status: PermissionStatus): void;
}

export function createMemoryCamera(
  Preview: Camera['Preview'] = () => null,
): MemoryCamera {
  let permission: PermissionStatus = 'granted';
  return {
    Preview,
    requestPermission: async () => permission,
    setPermission(status) {
      permission = status;
    },
  };
}
