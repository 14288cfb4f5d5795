export * from './invite';
export * from './membership';
export * from './organization';
export * from './user';
