import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** The native libraries behind the interfaces in app/services. */
const SERVICE_LIBRARIES = [
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-community/datetimepicker',
  'expo-keep-awake',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-share',
  'react-native-zip-archive',
];

/** Built-ins that the TypeScript libraries declare, but that Hermes and React Native lack. */
const MISSING_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'document',
  'indexedDB',
  'localStorage',
  'WebAssembly',
];
const MISSING_PROPERTIES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'crypto', allowProperties: ['getRandomValues'] },
  { property: 'formatToParts' },
];

/** A directory imports only those before it in its list, so that directories form no cycle. */
const DATA_ORDER = [
  'persistence',
  'downloads',
  'preferences',
  'catalogue',
  'images',
  'archives',
  'requisitions',
];
const FEATURE_ORDER = [
  'storage',
  'download',
  'images',
  'export',
  'cart',
  'delivery',
  'backup',
  'catalogue',
  'search',
  'import',
  'settings',
];

/** A directory that `orderedNames` lacks cannot be imported by those that it has. */
function createOrderZones(directory, orderedNames) {
  return orderedNames.map((name, index) => ({
    target: `${directory}/${name}`,
    from: directory,
    except: orderedNames.slice(0, index + 1),
  }));
}

const SHARED_DIRECTORIES = ['components', 'hooks', 'log', 'services', 'text', 'theme', 'transfer'];

/** Ways to handle an error without looking at it. */
const DISCARDED_ERRORS = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  'CallExpression[callee.property.name="then"] > :function[params.length=0]:nth-child(2)',
  'MemberExpression[property.name="allSettled"]',
].map(selector => ({ selector, message: 'Rethrow the error, or use logError or catchAndLog.' }));

const UNSAFE_TEXT_SELECTION = {
  selector: ':matches(JSXIdentifier, Identifier)[name="selectTextOnFocus"]',
  message: "It can lose typed text on Android. Use AppTextInput's selectsOnFocus.",
};

const IMPORT_ZONES = [
  {
    target: ['./app', './domain', './packages', './index.js'],
    from: ['./dev', './test', './bench'],
  },
  { target: './domain', from: ['./app', './packages'] },
  { target: './packages', from: './app' },
  { target: './app', from: './packages' },
  { target: ['./app/!(platform)/**', './app/*.tsx', './dev/**'], from: './app/platform' },
  {
    target: SHARED_DIRECTORIES.map(name => `./app/${name}`),
    from: ['./app/data', './app/features', './app/store'],
  },
  { target: './app/data', from: ['./app/components', './app/features', './app/navigation'] },
  ...createOrderZones('./app/data', DATA_ORDER),
  ...createOrderZones('./app/features', FEATURE_ORDER),
];

export default defineConfig(
  { ignores: ['.cache', '.expo', 'android', 'coverage', 'ios'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX, 'simple-import-sort': simpleImportSort },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            // The plugin appends \u0000 to the source of a type-only import.
            ['^react\\u0000?$', '^react-native\\u0000?$', '^@?\\w'],
            ['^@forepeak/'],
            ['^@app/', '^@dev/', '^@test/'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strict, reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['app/**', 'dev/**'],
    ignores: ['app/platform/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: SERVICE_LIBRARIES }] },
  },
  {
    files: ['app/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
    },
  },
  {
    files: ['app/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...DISCARDED_ERRORS, UNSAFE_TEXT_SELECTION] },
  },
  {
    files: ['app/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES,
        { object: 'Platform', message: 'Platform differences belong in app/components.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*'] }] },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
    },
  },
);
