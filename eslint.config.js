const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const perfectionist = require('eslint-plugin-perfectionist');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// What Hermes and React Native provide. Any other global, such as `window`, `document` or `localStorage`, is undefined.
const PHONE_GLOBAL_NAMES = [
  '__DEV__',
  'AbortController',
  'Blob',
  'FileReader',
  'FormData',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'crypto',
  'performance',
  'process',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

const developmentImports = {
  regex: '^(\\.{1,2}/)+(dev|e2e|tests)(/|$)',
  message: 'The app must not import development or test code. Hand a fake to <App> through `services`.',
};

const deviceLibraryImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'pdfjs-dist',
    'react-native-biometrics',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-webview',
    '@/services/native',
  ],
  message: 'Only src/services/native/ imports device libraries. Call `useServices()`.',
};

const restrictedReactNativeImports = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: "The lock screen cannot cover `Alert` or `Modal`. Render through Paper's `Portal`.",
  },
  {
    name: 'react-native',
    importNames: ['AppState', 'Linking', 'Share'],
    message: 'Only src/services/native/ imports device APIs. Call `useServices()`.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '.data/',
    'android/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'test-results/',
    'vendor/',
  ]),
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { perfectionist, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'perfectionist/sort-imports': [
        'error',
        { groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']], internalPattern: ['^@/'] },
      ],
      'perfectionist/sort-named-imports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      // `count && <Text />` renders a bare 0, which crashes React Native.
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary', 'coerce'] }],
      'react/jsx-sort-props': [
        'error',
        { callbacksLast: true, ignoreCase: true, reservedFirst: true, shorthandFirst: true },
      ],
      'react/prop-types': 'off',
    },
  },
  {
    files: ['index.js', 'src/**'],
    languageOptions: { globals: Object.fromEntries(PHONE_GLOBAL_NAMES.map((name) => [name, 'readonly'])) },
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'The app has no web-only code. Hand a fake to <App> through `services`.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedReactNativeImports, patterns: [developmentImports, deviceLibraryImports] },
      ],
    },
  },
  { files: ['dev/**/*.js', 'e2e/**'], languageOptions: { globals: globals.browser } },
  { files: ['*.config.js', '**/*.mjs', 'e2e/**', 'tests/**'], languageOptions: { globals: globals.node } },
  { files: ['benchmarks/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['tests/**'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error', 'jest/no-disabled-tests': 'error' },
  },
  // Playwright's fixtures call a function named `use`, and declare no dependencies with `{}`.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
