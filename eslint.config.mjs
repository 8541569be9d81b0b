import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/tests/**'];
const DEV_IMPORTS = ['@onetwo/dev', '**/dev/**'];
const FRONTEND_LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'lib'];

function restrictImports(files, group, message) {
  const patterns = [
    { group: DEV_IMPORTS, message: 'Production code must not import dev/.' },
    { group, message },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const frontendLayerConfigs = FRONTEND_LAYERS.map((layer, index) =>
  restrictImports(
    [`frontend/${layer}/**`],
    [
      '@onetwo/backend',
      ...FRONTEND_LAYERS.slice(0, index).map((upperLayer) => `../**/${upperLayer}/**`),
      ...(layer === 'services' ? ['react'] : []),
    ],
    `Imports point one way: ${FRONTEND_LAYERS.join(' → ')} → domain. services/ has no React.`,
  ),
);

const missingInHermes = [
  ...['RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'toSpliced', 'toReversed'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this API.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.runtime', '**/expo-env.d.ts', '**/test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [...typescriptEslint.configs.recommended.slice(1)],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // tsc resolves imports; these rules parse every dependency again to find the same errors.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(
    ['domain/src/**'],
    [
      'react',
      'react-native',
      'firebase*',
      'expo*',
      'node:*',
      '@onetwo/frontend',
      '@onetwo/backend',
    ],
    'domain/ is pure: no React, Firebase or I/O.',
  ),
  restrictImports(['backend/**'], ['@onetwo/frontend'], 'backend/ imports only domain/.'),
  restrictImports(
    ['frontend/*.{ts,tsx}'],
    ['@onetwo/backend'],
    'The app must not import backend/.',
  ),
  frontendLayerConfigs,
  {
    files: ['frontend/**', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  prettierConfig,
);
