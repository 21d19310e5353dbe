import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}', 'app/jest/**'];
const notInHermes = 'Hermes, the engine on tablets, lacks this.';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/generated/',
    '.cache/',
    '.data*/',
    'app/{.expo,android,ios}/',
    'server/target/',
    'api/src/schema.ts',
  ]),
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [expo],
    rules: {
      // tsc and dependency-cruiser answer these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['{app,art}/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: notInHermes,
          }),
        ),
        { property: 'toSorted', message: notInHermes },
        { object: 'Alert', property: 'alert', message: 'This does nothing on the web.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'A native maxLength cuts emoji and pastes. Count code points instead.',
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    ignores: ['app/src/ui/pressable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message: 'ui/pressable is safe from double taps.',
        },
      ],
    },
  },
);
