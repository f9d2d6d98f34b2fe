import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'artifacts', 'server', 'ios', 'android']),
  expoConfig,
  {
    // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
    files: ['test/{e2e,screenshots}/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '(^|/)(dev|test)/', message: 'Production code must not import stand-ins.' },
            {
              regex: '^(date-fns|lucide-react-native)$',
              allowTypeImports: true,
              message: 'Import the single function or icon; the barrel adds 2 MB to the bundle.',
            },
          ],
        },
      ],
    },
  },
]);
