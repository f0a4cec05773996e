import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP = './apps/mobile';
const SOURCE = `${APP}/src`;

// A directory may import from its own row and from the rows below it.
const SOURCE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['services'],
  ['store'],
  ['utils', 'config'],
];

const getSourcePaths = directoryNames => directoryNames.map(name => `${SOURCE}/${name}`);

const layerZones = SOURCE_LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(SOURCE_LAYERS.slice(0, index + 1).flat()),
  message: 'Imports point one way: screens, components and hooks, services, store, utils.',
}));

const importZones = [
  ...layerZones,
  {
    target: [...getSourcePaths(SOURCE_LAYERS.flat()), `${SOURCE}/App.js`],
    from: `${SOURCE}/adapters`,
    message: 'Use the platformAdapters that the entry point passes in.',
  },
  {
    target: [SOURCE, `${APP}/styles`, `${APP}/index.js`],
    from: [`${APP}/dev`, `${APP}/test`, './e2e', './scripts', './services'],
    message: 'The app must build without development, test and server code.',
  },
];

const COLOR_PATTERN = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;

export default defineConfig([
  // The server has its own ESLint configuration.
  globalIgnores(['output', 'services', '**/.expo', '**/*.d.ts', 'apps/mobile/{ios,android}']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['apps/mobile/{src,styles}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Callbacks of `page.evaluate` run in the browser.
    files: ['e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['apps/mobile/**/*.js'],
    extends: [expoConfig],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Use a colour token from styles/.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser code belongs in a stand-in under dev/.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{services,store,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)($|[-/])',
              message: 'services/, store/ and utils/ must run in plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
