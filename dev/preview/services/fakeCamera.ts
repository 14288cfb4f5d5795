import type { CameraService } from '@/src/services/CameraService';
import { devSettings } from '../devSettings';
import { answerPermissionPrompt } from './answerPermissionPrompt';
import { getSamplePhoto } from './getSamplePhoto';

const getPermission = () => Promise.resolve(devSettings.getValue().cameraPermission);

export const fakeCamera: CameraService = {
  getPermission,
  requestPermission: () => {
    answerPermissionPrompt('cameraPermission');
    return getPermission();
  },
  pickFromGallery: () => Promise.resolve(getSamplePhoto('receipt')),
};
