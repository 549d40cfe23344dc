import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { Permission, PermissionState } from '@/lib/appServices';

type Ask = () => Promise<{ status: PermissionState }>;

export const expoPermission = (check: Ask, request: Ask): Permission => ({
  check: async () => (await check()).status,
  request: async () => (await request()).status,
});

export const cameraPermission = expoPermission(
  Camera.getCameraPermissionsAsync,
  Camera.requestCameraPermissionsAsync,
);
export const microphonePermission = expoPermission(
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
);

export const openDeviceSettings = (): Promise<unknown> => Linking.openSettings();
