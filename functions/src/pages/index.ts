export { handlePageRequest } from './handlePageRequest';
