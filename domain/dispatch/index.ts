export * from './attention';
export * from './driverLoad';
export * from './estimateArrival';
export * from './getTripProgress';
export * from './roadEstimate';
