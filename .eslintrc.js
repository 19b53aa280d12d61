const TEST_FILES = ['**/__tests__/**', '**/test-utils/**', 'e2e/**'];
const SOURCE_EXTENSIONS = ['.ts', '.tsx', '.js'];

/** A layer may import its own directories and the layers after it. */
const LAYERS = [
  ['native'],
  ['screens', 'navigation'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['db', 'api', 'platform', 'i18n'],
  ['domain', 'data', 'theme', 'utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  // Route types in src/navigation are shared by every layer that navigates.
  from: LAYERS.slice(0, index + 1)
    .flat()
    .filter(directory => directory !== 'navigation')
    .map(directory => `./src/${directory}`),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'dist/'],
  settings: {
    'import/extensions': SOURCE_EXTENSIONS,
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: SOURCE_EXTENSIONS } },
  },
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': ['error', { 'prefer-inline': true }],
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: './App.tsx', from: './src/native' },
          { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './server'] },
          { target: './server', from: ['./dev', './src'] },
          { target: './contract', from: ['./dev', './src', './server'] },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**/*.{ts,tsx}', 'contract/**/*.ts'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          ...['date-fns', 'lucide-react-native'].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: Metro bundles everything in a root import.',
          })),
          {
            name: 'zod',
            message: 'Import zod/v3: the root entry adds 500 kB to the phone bundle.',
          },
        ],
      },
    },
    {
      files: ['src/{services,db,api,domain}/**/*.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          'react',
          'react-native',
          'react-redux',
          '@reduxjs/toolkit',
        ],
      },
    },
    {
      files: TEST_FILES.map(pattern => `${pattern}/*.{js,ts,tsx}`),
      env: { jest: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
