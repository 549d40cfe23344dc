import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { Permission, PermissionState } from '@/lib/appServices';

type PermissionQuery = () => Promise<{ status: PermissionState; canAskAgain: boolean }>;

export function expoPermission(check: PermissionQuery, request: PermissionQuery): Permission {
  let wasRequestDenied = false;
  return {
    async check() {
      const { status, canAskAgain } = await check();
      // Android also reports an expired "Only this time" grant as denied.
      return status === 'denied' && canAskAgain && !wasRequestDenied ? 'undetermined' : status;
    },
    async request() {
      const { status } = await request();
      wasRequestDenied = status === 'denied';
      return status;
    },
  };
}

export const cameraPermission = expoPermission(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);
export const microphonePermission = expoPermission(
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
);

export const openDeviceSettings = (): Promise<unknown> => Linking.openSettings();
