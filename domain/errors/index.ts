export * from './AppError';
export * from './errorMessages';
