export * from './importFields';
export * from './importPreview';
