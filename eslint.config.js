const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only from the layers after it, and none from development code.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'constants'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'tests'];

const layerRules = LAYERS.map((layer, index) => {
  const forbidden = [...LAYERS.slice(0, index), ...DEVELOPMENT_DIRECTORIES];
  return {
    files: [`${layer}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: forbidden.map((name) => `@/${name}/*`) }],
    },
  };
});

module.exports = defineConfig([
  globalIgnores(['server', '.local', '**/.expo', '**/dist', 'lib/api/schema.d.ts']),
  expoConfig,
  ...layerRules,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures destructure their first argument, and take a callback named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
