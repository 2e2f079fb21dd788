const TEST_FILES = ['__tests__/**', 'test/**', 'e2e/**', 'jest.setup.js'];
const APP_FILES = ['index.js', 'App.tsx', 'src/**'];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, lacks this.';
const MISSING_HERMES_PROPERTIES = [
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'DurationFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {property: 'toSorted'},
];
const MISSING_HERMES_GLOBALS = ['TextDecoder', 'crypto'];
const BROWSER_GLOBALS = ['document', 'localStorage', 'navigator', 'window'];

/** Imports run one way: screens, then components, api and store, then services and utils. */
const IMPORT_ZONES = [
  {
    target: ['index.js', 'App.tsx', 'src'],
    from: ['dev', 'e2e', 'scripts', 'test', '__tests__'],
  },
  {target: 'src/components', from: 'src/screens'},
  {
    target: ['src/api', 'src/store'],
    from: ['src/components', 'src/navigation', 'src/screens'],
  },
  {
    target: ['src/constants', 'src/services', 'src/utils'],
    from: ['src/components', 'src/navigation', 'src/screens', 'src/store'],
  },
  {
    target: ['src/constants', 'src/services', 'src/utils'],
    from: 'src/api',
    except: ['types.ts'],
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/all'],
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/playwright-report/',
    'build/',
  ],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: IMPORT_ZONES},
    ],
    'no-nested-ternary': 'error',
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['error', {allowAsStatement: true}],
    // Both platforms' guidelines ask for a hint only where the label leaves the result unclear.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
        'no-undef': 'off',
        'no-unused-vars': 'off',
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: APP_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_HERMES_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          ...BROWSER_GLOBALS,
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_HERMES_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name=/^(notation|signDisplay)$/]',
            message: 'Hermes on iOS ignores this Intl.NumberFormat option.',
          },
          {
            selector: 'MemberExpression[property.name="formatToParts"]',
            message: 'Hermes on iOS lacks formatToParts on Intl.NumberFormat.',
          },
        ],
      },
    },
    {
      files: ['__tests__/**', 'test/**', 'jest.setup.js'],
      env: {jest: true},
    },
  ],
};
