import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE_DIRECTORY = 'apps/mobile/src';
const UNIT_TESTS = '**/*.test.{ts,tsx}';
const USER_INTERFACE_LAYERS = ['screens', 'navigators', 'components', 'hooks'];

/** Forbids imports from `forbiddenLayers`, dev/ and test/ in the non-test files matching `glob`. */
function restrictImports(glob, forbiddenLayers, forbiddenPackages = []) {
  const directories = [...forbiddenLayers, 'dev', 'test'].join('|');
  const patterns = [
    { regex: `^(\\.\\.?/)+(${directories})/`, message: 'This import points against the layers.' },
    { regex: '^date-fns$', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
  ];
  return {
    files: [`${SOURCE_DIRECTORY}/${glob}`],
    ignores: [UNIT_TESTS],
    rules: { 'no-restricted-imports': ['error', { patterns, paths: forbiddenPackages }] },
  };
}

export default defineConfig(
  globalIgnores(['**/build/', '**/Pods/', '**/vendor/', 'services/', 'packages/contracts/*.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    plugins: { 'import-sort': importSort },
    rules: { 'import-sort/imports': 'error', eqeqeq: 'error', curly: 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: [UNIT_TESTS],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Inject a stand-in from dev/ instead.' },
      ],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**/*.web.*`],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Inject a stand-in from dev/ instead of a .web file.' },
      ],
    },
  },
  restrictImports('**', ['native']),
  restrictImports('native/**', ['screens', 'navigators', 'store']),
  restrictImports('{components,hooks}/**', ['native', 'screens']),
  restrictImports('store/**', ['native', 'api', ...USER_INTERFACE_LAYERS]),
  restrictImports('{api,content,i18n,services,theme}/**', [
    'native',
    'store',
    ...USER_INTERFACE_LAYERS,
  ]),
  restrictImports(
    'domain/**',
    ['native', 'api', 'store', 'services', ...USER_INTERFACE_LAYERS],
    ['react', 'react-native'],
  ),
  {
    files: [UNIT_TESTS, 'apps/mobile/test/**'],
    extends: [jest.configs['flat/recommended']],
  },
  {
    files: [UNIT_TESTS, 'apps/mobile/{test,e2e}/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
