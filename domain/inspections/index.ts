export * from './damage';
export * from './inspection';
export * from './inspectionRules';
export * from './photo';
export * from './signature';
