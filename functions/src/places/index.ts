export { deletePlace, savePlace } from './savedPlaces';
