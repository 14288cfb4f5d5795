export { handlePageRequest } from './handlePageRequest';
export { revokeTrackingLink, shareTrackingLink } from './trackingLinks';
