export * from './accounts';
export * from './email';
export * from './invoices';
export * from './media';
export * from './missions';
export * from './organizations';
export * from './places';
export * from './vehicles';
