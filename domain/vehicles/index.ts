export * from './parseVin';
export * from './vehicle';
export * from './vehicleActivity';
export * from './vehicleIdentity';
