const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** The directories of src/, from the bottom up. Each imports only from itself and from those before it. */
const LAYERS = ['utils', 'services', 'api', 'constants', 'store', 'hooks', 'components', 'screens', 'navigation'];

/** The exceptions: what a layer may import from above. The route table and its links are in navigation/. */
const UPWARD_IMPORTS = {
  utils: ['api/generated'],
  components: ['navigation/types', 'navigation/useAppNavigation'],
  screens: [
    'navigation/linking',
    'navigation/menu',
    'navigation/MenuBadge',
    'navigation/routes',
    'navigation/types',
    'navigation/useAppNavigation',
    'navigation/visibleMenu',
  ],
};

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const NATIVE_IMPORTS = { group: ['**/services/native/*'], message: 'Reach the device through useServices().' };

function createLayerOverride(layer, index) {
  const upwardImports = {
    group: [
      // As in .gitignore: the index module, but not the directory itself, so that its files can be excepted.
      ...LAYERS.slice(index + 1).flatMap(upper => [`**/../${upper}`, `!**/../${upper}/`, `**/../${upper}/*`]),
      ...(UPWARD_IMPORTS[layer] ?? []).map(modulePath => `!**/../${modulePath}`),
    ],
    message: `src/${layer} must not import from a layer above it. See "Layers" in docs/app.md.`,
  };
  return {
    files: [`src/${layer}/**`],
    // Like web/services, the native services are passed in by an entry point, and may use any layer.
    excludedFiles: [...TEST_FILES, 'src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NATIVE_IMPORTS, upwardImports] }] },
  };
}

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
        'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
        'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass the difference in from dev/.' }],
      },
    },
    ...LAYERS.slice(0, -1).map(createLayerOverride),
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
