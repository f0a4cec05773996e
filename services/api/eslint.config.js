import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import globals from 'globals';

function forbidImports(layer, forbiddenLayers) {
  const group = forbiddenLayers.map(forbiddenLayer => `**/${forbiddenLayer}/*`);
  const message = 'Imports point one way: routes, controllers, services, db.';
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default [
  { ignores: ['coverage'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  forbidImports('routes', ['services', 'db']),
  forbidImports('controllers', ['routes', 'db']),
  forbidImports('services', ['routes', 'controllers', 'middleware']),
  forbidImports('db', ['routes', 'controllers', 'middleware', 'services']),
  { files: ['tests/**'], ...jest.configs['flat/recommended'] },
  {
    files: ['tests/**'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
];
