const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const NON_RELEASE_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|server)/',
  message: 'Release code must not import dev/, test/ or server/.',
};
const ADAPTERS = {
  regex: '/adapters(/|$)',
  message: 'Only entry points import adapters.',
};
const REACT = {
  regex: '^(react|react-native|expo)(-.*)?$',
  message: 'This layer also runs in Node.',
};

const forbidLayers = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
  message: 'Imports point one way: screens -> stores -> services -> domain.',
});
const UI_LAYERS = forbidLayers('screens', 'components', 'hooks', 'navigation');

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [NON_RELEASE_CODE, ...patterns]},
    ],
  },
});

const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'RegExp', property: 'escape'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {object: 'Uint8Array', property: 'fromHex'},
  {property: 'toBase64'},
  {property: 'toHex'},
  {object: 'Iterator'},
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
].map(restriction => ({...restriction, message: 'Hermes lacks this API.'}));

const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
  message: 'Hermes lacks iterator helpers. Spread the iterator into an array.',
};

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'server/', '.data/', '**/*.d.ts']},
  ...reactNativeConfig,
  {
    languageOptions: {
      globals: {
        crypto: 'readonly',
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: {
      curly: 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.mjs'],
    languageOptions: {parserOptions: {ecmaVersion: 'latest'}},
  },
  {
    files: [
      '*.config.{js,mjs}',
      '{bench,dev,e2e,scripts,test}/**',
      '**/__tests__/**',
    ],
    languageOptions: {globals: globals.node},
  },
  {files: ['dev/preview/**'], languageOptions: {globals: globals.browser}},
  restrictImports(['index.js'], []),
  restrictImports(['App.js', 'src/**'], [ADAPTERS]),
  restrictImports(['src/stores/**'], [ADAPTERS, REACT, UI_LAYERS]),
  restrictImports(
    ['src/services/**'],
    [ADAPTERS, REACT, UI_LAYERS, forbidLayers('stores')],
  ),
  restrictImports(
    ['src/domain/**'],
    [ADAPTERS, REACT, UI_LAYERS, forbidLayers('stores', 'services')],
  ),
  {
    files: ['App.js', 'src/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
    },
  },
];
