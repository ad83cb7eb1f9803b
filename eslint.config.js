import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/*/test/**', 'e2e/**', 'vitest.config.ts'];
const DEV_AND_TEST_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '@relais/dev-*'],
  message: 'Production code does not import dev/ or test/.',
};
const NATIVE_EFFECT_IMPORTS = {
  regex:
    '^(expo-(camera|crypto|device|document-picker|file-system|haptics|image-.*|local-authentication|location|notifications|secure-store|sharing|sqlite)|@react-native-community/.*|react-native-(localize|maps|pdf-renderer))$|/device/',
  message: 'Only src/device/ imports this module; use useServices().',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', '.dev-data', 'e2e/results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      react: { version: '19.2' },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: {
        project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS] }] },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TEST_FILES, 'apps/mobile/src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [DEV_AND_TEST_IMPORTS, NATIVE_EFFECT_IMPORTS],
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/NAME.',
            },
            { name: 'date-fns', allowTypeImports: true, message: 'Import date-fns/NAME.' },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'formatToParts', 'toSorted', 'randomUUID'].map(
          (property) => ({
            property,
            message: 'Hermes does not implement it on every platform.',
          }),
        ),
      ],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
);
