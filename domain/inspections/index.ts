export * from './photo';
export * from './damage';
export * from './damageZones';
export * from './inspection';
export * from './inspectionRules';
export * from './parseOdometerKm';
export * from './signature';
export * from './signatureStrokes';
