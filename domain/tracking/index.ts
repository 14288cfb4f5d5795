export * from './fixFilter';
export * from './missionStep';
export * from './route';
export * from './track';
export * from './trackPoint';
export * from './whereabouts';
