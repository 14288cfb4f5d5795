const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// The layer table of docs/architecture.md. A row imports only from the rows below it.
const LAYERS = [
  ['./dev', './test', './bench'],
  ['./src/App.tsx', './src/AppProviders.tsx', './src/registerPhoneApp.tsx'],
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/createStore.ts'],
  ['./src/tracking'],
  ['./src/sync'],
  ['./src/store'],
  ['./src/services'],
  ['./src/formatting', './src/theme'],
  ['./domain'],
];

// The same rule between the subjects of src/components.
const SUBJECTS = [
  'dispatch',
  'invoice',
  'driver',
  'request',
  'fleet',
  'account',
  'organization',
  'mission',
  'inspection',
  'ui',
].map((subject) => [`./src/components/${subject}`]);

// Any layer may import the `RootState` and route types. UPWARD_TYPES forbids their values.
const STORE_MODULE = './src/createStore.ts';
const ROUTE_TYPES = { './src/navigation': ['./Stack.ts'] };

function createZones(layers) {
  return layers.flatMap((target, index) =>
    layers
      .slice(0, index)
      .flat()
      .filter((from) => from !== STORE_MODULE)
      .map((from) => ({ target, from, except: ROUTE_TYPES[from] ?? [] })),
  );
}

const UPWARD_TYPES = {
  regex: '^@/src/(createStore|navigation/Stack)$',
  allowTypeImports: true,
  message: 'A lower layer imports only types from this module.',
};
const DEEP_RELATIVE = { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' };
const FIREBASE = { regex: '^@?firebase', message: 'Only src/services/firebase imports Firebase.' };
const REACT = { regex: '^(react|expo)', message: 'This layer runs without React or Expo.' };
const RENDER_TUNING = {
  selector: 'CallExpression[callee.name=/^(memo|useDeferredValue|useTransition|startTransition)$/]',
  message: 'Components render plainly. See "Memoization" in docs/architecture.md.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEEP_RELATIVE, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib']),
  expoConfig,
  {
    // tsc already checks that imported names exist.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Redux Toolkit types its listener API as methods, and intends it to be destructured.
      '@typescript-eslint/unbound-method': 'off',
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['index.ts', '{domain,src,functions/src}/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createZones(LAYERS),
            ...createZones(SUBJECTS),
            { target: ['./index.ts', './src', './functions'], from: LAYERS[0] },
            { target: ['./domain', './functions'], from: './src' },
            { target: ['./domain', './src'], from: './functions' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    // It defers a modal's unmounting, for iOS and not for speed.
    ignores: ['**/OverlayProvider.tsx'],
    rules: { 'no-restricted-syntax': ['error', RENDER_TUNING] },
  },
  restrictImports(['**/*.{ts,tsx}'], []),
  restrictImports(['src/**'], [FIREBASE, UPWARD_TYPES], ['src/services/firebase/**']),
  restrictImports(['domain/**', 'src/{sync,tracking}/**'], [FIREBASE, REACT, UPWARD_TYPES]),
]);
