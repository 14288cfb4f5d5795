export * from './estimateArrival';
export * from './getTripProgress';
