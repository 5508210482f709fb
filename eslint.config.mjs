import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];
const userInterface = [
  'src/screens',
  'src/navigation',
  'src/components',
  'src/context',
  'src/hooks',
];
const missingOnHermes = 'Hermes does not implement this on both platforms.';

export default defineConfig(
  { ignores: ['server', 'android', 'ios', '**/build', 'src/api/generated'] },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['App.tsx', 'src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['index.js', 'App.tsx', 'src/**'],
    ignores: testFiles,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['index.js', 'App.tsx', 'src'],
              from: ['dev', 'test', 'e2e', 'scripts', 'server'],
            },
            { target: ['src/components', 'src/context', 'src/hooks'], from: 'src/screens' },
            { target: 'src/redux', from: userInterface },
            { target: ['src/api', 'src/services'], from: [...userInterface, 'src/redux'] },
            { target: 'src/domain', from: 'src', except: ['./domain', './api/generated'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'TextDecoder', 'structuredClone'].map(name => ({
          name,
          message: missingOnHermes,
        })),
        { name: '__DEV__', message: 'Pass the difference in from an entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({
          property,
          message: missingOnHermes,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(
          property => ({
            object: 'Intl',
            property,
            message: missingOnHermes,
          }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: missingOnHermes },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'A phone throws on a string outside a Text component; the preview does not.',
        },
      ],
    },
  },
  {
    files: [...testFiles, '**/*.{js,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
