import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const notOnHermes = 'Hermes, the JavaScript engine on phones, does not have this.';
const byOwnPath = 'Metro does not tree-shake: import each item by its own path.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results', 'playwright-report']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.tools.json'] } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // An adapter for an asynchronous port may have nothing to wait for.
      '@typescript-eslint/require-await': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^use(Live|Paged)Query$' }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto', 'Buffer', 'WebAssembly'].map(name => ({
          name,
          message: notOnHermes,
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'The app uses no network.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'fromBase64', 'toBase64', 'formatToParts'].map(
          property => ({ property, message: notOnHermes }),
        ),
        ...['Object', 'Map'].map(object => ({ object, property: 'groupBy', message: notOnHermes })),
        {
          object: 'Intl',
          allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
          message: notOnHermes,
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: byOwnPath, allowTypeImports: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
);
