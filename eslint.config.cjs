const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera',
];

/** For each directory, the directories that it must not import from. */
const FORBIDDEN_IMPORTS = {
  domain: ['src', 'server', 'dev', 'test'],
  server: ['src', 'dev', 'test'],
  src: ['server', 'dev', 'test'],
  'index.js': ['server', 'dev', 'test'],
  'src/components': ['src/navigation', 'src/screens', 'src/redux', 'src/services'],
  'src/services': ['src/navigation', 'src/screens', 'src/redux'],
  'src/redux': ['src/navigation', 'src/screens', 'src/components', 'src/services/native'],
  'src/screens': ['src/navigation', 'src/services/native'],
  'src/navigation': ['src/services/native'],
};

/** Built-ins that Node and Chromium have, so that no test would notice their absence on a phone. */
const UNSUPPORTED_ON_HERMES = [
  ...['toSorted', 'throwIfAborted', 'isSubsetOf', 'symmetricDifference'].map((property) => ({
    property,
  })),
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'ListFormat',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((restriction) => ({ ...restriction, message: 'Hermes may not provide it.' }));

const restrictPackages = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = [
  { ignores: ['android/', 'ios/', '**/.cache/', '**/build/', 'test-results/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest' },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@dentwright/)'] }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['index.js', 'src/**'],
    plugins: { 'react-native': reactNative },
    // Only the globals that React Native provides, so that browser-only code fails lint.
    languageOptions: {
      globals: {
        AbortController: 'readonly',
        FormData: 'readonly',
        cancelAnimationFrame: 'readonly',
        clearTimeout: 'readonly',
        console: 'readonly',
        requestAnimationFrame: 'readonly',
        setTimeout: 'readonly',
      },
    },
    rules: { 'react-native/no-color-literals': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/native/**'],
    rules: restrictPackages(...DEVICE_LIBRARIES),
  },
  {
    files: ['src/redux/**', 'src/services/api/**'],
    rules: restrictPackages(...DEVICE_LIBRARIES, 'react-native*', '@react-navigation/*'),
  },
  {
    files: ['src/components/**'],
    rules: restrictPackages(
      ...DEVICE_LIBRARIES,
      'react-redux',
      '@reduxjs/*',
      '@react-navigation/*',
    ),
  },
  {
    files: ['domain/**', 'src/**'],
    rules: { 'no-restricted-properties': ['error', ...UNSUPPORTED_ON_HERMES] },
  },
  { files: ['domain/**'], rules: restrictPackages('react*', 'fastify*', 'node:*') },
  { files: ['server/**', '**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    files: ['dev/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
];
