export * from './AppError';
export * from './errorMessages';
export * from './errorReport';
