export { handleMediaRequest } from './handleMediaRequest';
export { removeDeletedPhotoFiles } from './photoRemoval';
