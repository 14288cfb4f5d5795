// pdfkit's dependencies are ES modules that use `import.meta`, which only Node's own loader runs.
// A test that renders a PDF imports this file first.
jest.mock('pdfkit', () => process.getBuiltinModule('module').createRequire(__filename)('pdfkit'));
