import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { CameraService } from '../CameraService';
import { toPermissionStatus } from './toPermissionStatus';

export const camera: CameraService = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  pickFromGallery: async () => {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ? { uri: assets[0].uri } : null;
  },
};
