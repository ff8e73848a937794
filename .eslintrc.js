const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/server', '/dist', '/coverage', '/playwright-report', '/src/api/generated'],
  rules: {
    'no-void': ['warn', { allowAsStatement: true }],
    // Navigators and lists take render functions as props.
    'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-undef': 'off' },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**', 'web/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [{ group: ['**/dev/**'], message: 'Production code must not import from dev/.' }] },
        ],
        'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass the difference in from dev/.' }],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat)$/]",
            message: 'Hermes lacks most of Intl. Use the formatters in src/utils.',
          },
          {
            selector: 'MemberExpression[property.name=/^(toLocale(Date|Time)?String|localeCompare|formatToParts)$/]',
            message: 'This is slow or differs on Hermes. Use the formatters in src/utils, or compareText.',
          },
        ],
      },
    },
    {
      // Playwright's `test` and `expect` are not Jest's.
      files: ['e2e/**'],
      rules: { 'jest/valid-expect': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
    { files: ['*.js', '*.mjs'], env: { node: true, es2022: true } },
  ],
};
