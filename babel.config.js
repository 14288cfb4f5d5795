module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // It memoizes only the components and hooks that start with 'use memo'.
  plugins: [['babel-plugin-react-compiler', { compilationMode: 'annotation' }]],
};
