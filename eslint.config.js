const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A layer imports only from the layers after it. */
const LAYERS = [['app'], ['features'], ['components'], ['data'], ['api', 'services'], ['domain']];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  layer.map((directory) => ({
    target: `./src/${directory}`,
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map((outerDirectory) => `./src/${outerDirectory}`)
      .filter((path) => path !== './src/api'),
  })),
);

const domainZone = { target: './src/domain', from: './src', except: ['./domain', './api/generated'] };

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature must not import another feature: move the shared code to components/, data/ or domain/.',
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/generated', 'uniwind-types.d.ts', 'test-results'] },
  // Expo's TypeScript rules name only .ts and .tsx files.
  expoConfig.map((config) =>
    config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config,
  ),
  { settings: { 'import/ignore': ['node_modules'], 'import/resolver': { typescript: true } } },
  {
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'FunctionDeclaration[id.name=/^[a-z]+$/]', message: 'Name a function with a verb and a noun.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Loads one platform's services without evaluating the other's.
  { files: ['dev/create-dev-services.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            domainZone,
            ...featureZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The package root adds 2 MB: import lucide-react-native/icons/<name>.',
            },
            { name: 'zod', message: 'Import zod/mini, which is smaller.' },
          ],
        },
      ],
    },
  },
]);
