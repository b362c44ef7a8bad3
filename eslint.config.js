const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'ios', 'android', 'src/api/generated'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['*.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'playwright.config.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', '@expo-google-fonts/be-vietnam-pro'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: Metro bundles everything that the root exports.',
        })),
      ],
    },
  }
);
