export * from './billableItems';
export * from './invoice';
export * from './invoiceLine';
export * from './invoicePeriod';
