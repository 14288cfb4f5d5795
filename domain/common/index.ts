export * from './durations';
export * from './fields';
export * from './money';
export * from './parseAmountCents';
export * from './parseResult';
export * from './text';
export * from './revision';
