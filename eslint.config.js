import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const appFiles = ['mobile/**/*.{js,ts,tsx}', 'dev/phone/**/*.{js,ts,tsx}'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/public',
    '**/.expo',
    '.data',
    'test-results',
    'mobile/android',
    'mobile/ios',
  ]),
  { ignores: appFiles, extends: [typescript.configs.recommended] },
  {
    files: appFiles,
    extends: [expo],
    languageOptions: { globals: { __dirname: 'readonly' } },
    // tsc and dependency-cruiser resolve imports; these rules would parse every dependency again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-duplicate-imports': 'error',
    },
  },
);
