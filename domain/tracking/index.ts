export * from './trackPoint';
