export * from './coordinates';
export * from './findNearestTown';
export * from './getTownSpellings';
export * from './parseCoordinates';
export * from './place';
export * from './placeList';
export * from './searchPlaces';
