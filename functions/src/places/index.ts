export { deletePlace } from './deletePlace';
export { savePlace } from './savePlace';
