export * from './parseVin';
export * from './vehicle';
export * from './vehicleIdentity';
