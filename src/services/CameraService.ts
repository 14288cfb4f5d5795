import type { Ref } from 'react';
import type { PhotoAngle } from '@/domain';
import type { PermissionStatus } from './deviceServices';
import type { LocalFile } from './storageServices';

export interface CameraService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves to `null` if the user cancels. */
  pickFromGallery: () => Promise<LocalFile | null>;
}

export interface CameraHandle {
  /** Resolves to a full-size file in the purgeable cache. */
  takePicture: () => Promise<LocalFile>;
}

/** The view fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** What the user is photographing. */
  angle: PhotoAngle;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface ImageProcessor {
  /** Writes an upright JPEG copy, whose long edge is at most `maxEdgePx`, to the cache. */
  resizeImage: (file: LocalFile, maxEdgePx: number) => Promise<LocalFile>;
}
