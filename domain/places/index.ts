export * from './coordinates';
export * from './place';
