// A function reads the global options when it is defined, so this import is first.
import './common/globalOptions';

export * from './accounts';
export * from './diagnostics';
export * from './dispatch';
export * from './email';
export * from './imports';
export * from './invoices';
export * from './media';
export * from './missions';
export * from './organizations';
export * from './pages';
export * from './places';
export * from './pricing';
export * from './reports';
export * from './vehicles';
