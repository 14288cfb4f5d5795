export * from './invite';
export * from './membership';
export * from './organization';
export * from './trackingLink';
export * from './transferLink';
export * from './user';
