export * from './isPhotoLocked';
export * from './mediaKeys';
