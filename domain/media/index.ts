export * from './mediaKeys';
