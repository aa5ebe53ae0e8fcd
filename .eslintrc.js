const layers = ['screens', 'components', 'hooks', 'stores', 'services'];
const device = ['react', 'react-*', '@react-*/**', '@dr.pogodin/**', 'zustand'];

const barrels = ['lodash', 'lucide-react-native'].map(name => ({
  name,
  message: 'Metro does not tree-shake: import one function or icon at a time.',
}));

const slowImports = [
  ...barrels,
  {
    name: 'react-i18next',
    importNames: ['useTranslation'],
    message: 'Take it from hooks/useTranslation.',
  },
];

const mayNotImport = (folder, above, packages = []) => ({
  files: [`src/${folder}/**`],
  excludedFiles: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: slowImports,
        patterns: [
          {
            group: [...above.map(layer => `**/${layer}/**`), ...packages],
            message:
              'Imports run one way: screens, components, hooks, stores, services, core.',
          },
        ],
      },
    ],
  },
});

// Node and Chromium have these, so only lint can keep them off a phone.
const message = 'Hermes lacks this.';
const missingGlobals = ['structuredClone', 'TextDecoder', 'Iterator'];
const missingMethods = [
  'toSorted',
  'toSpliced',
  'toReversed',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'toArray',
  'formatToParts',
];
const missingStatics = {
  Array: ['fromAsync'],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Promise: ['withResolvers'],
  Intl: [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {globalThis: 'readonly'},
  ignorePatterns: ['build', 'dist', 'android', 'ios'],
  rules: {'no-shadow': 'error', 'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['App.js', 'index.js', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', {paths: slowImports}],
        'no-restricted-globals': [
          'error',
          ...missingGlobals.map(name => ({name, message})),
        ],
        'no-restricted-properties': [
          'error',
          ...missingMethods.map(property => ({property, message})),
          ...Object.entries(missingStatics).flatMap(([object, properties]) =>
            properties.map(property => ({object, property, message})),
          ),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
            message: 'Hermes lacks iterator helpers.',
          },
        ],
      },
    },
    ...layers
      .slice(1)
      .map((layer, index) => mayNotImport(layer, layers.slice(0, index + 1))),
    mayNotImport('core', [...layers, 'i18n'], device),
    {files: ['**/*.web.js', 'web/**'], env: {browser: true}},
    {
      files: ['*.mjs'],
      env: {node: true, browser: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['**/__tests__/**', 'jest/**'], env: {jest: true, node: true}},
  ],
};
