const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/**
 * Imports run one way: screen, hook, store, service. Each product directory
 * lists the directories whose values it must not import; types are exempt.
 */
const FORBIDDEN_IMPORTS = {
  app: [],
  components: ['app', 'stores', 'services'],
  contexts: ['app'],
  hooks: ['app'],
  stores: ['app', 'components', 'contexts', 'hooks'],
  services: ['app', 'components', 'contexts', 'hooks', 'stores'],
  adapters: ['app', 'hooks', 'stores', 'services'],
  config: ['app', 'components', 'hooks', 'stores', 'services'],
  theme: ['app', 'components', 'hooks', 'stores', 'services'],
  types: ['app', 'components', 'hooks', 'stores', 'services'],
  utils: ['app', 'components', 'hooks', 'stores', 'services'],
};

const COLOR_PATTERN =
  '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(\\d/i';

const DEV_IMPORT_PATTERN = {
  regex: '^(@/|\\./)(dev|e2e|__tests__)(/|$)',
  message: 'Product code must not import dev/, e2e/ or __tests__/.',
};

const PARENT_IMPORT_PATTERN = {
  regex: '^\\.\\./',
  message: 'Import a file of another directory through "@/".',
};

function restrictImports(files, directories) {
  const layerPatterns = directories.map(directory => ({
    regex: `^@/${directory}(/|$)`,
    allowTypeImports: true,
    message: `Importing ${directory}/ here reverses the order screen, hook, store, service.`,
  }));
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            DEV_IMPORT_PATTERN,
            PARENT_IMPORT_PATTERN,
            ...layerPatterns,
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'e2e/.output/',
    'ios/',
    'server/',
    'types/api.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      // React Navigation's route types are merged in through such an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      // tsc reports the same errors, and these rules parse every dependency.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(['index.ts'], []),
  ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbidden]) =>
    restrictImports([`${directory}/**/*.{ts,tsx}`], forbidden)
  ),
  {
    files: Object.keys(FORBIDDEN_IMPORTS).map(
      directory => `${directory}/**/*.{ts,tsx}`
    ),
    ignores: ['theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Colour literals belong in theme/.',
        },
      ],
    },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use`
    // callback is not a React hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
