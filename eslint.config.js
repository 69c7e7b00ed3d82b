const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer imports only the layers after it.
const layers = ['app', 'components', 'hooks', 'contexts', 'gateways', 'lib', 'constants'];
const toolDirectories = ['dev', 'tests', 'e2e', 'benchmarks'];

function restrictLayerImports(layer, layerIndex) {
  const forbiddenDirectories = [...layers.slice(0, layerIndex), ...toolDirectories];
  const patterns = [
    {
      group: forbiddenDirectories.map((directory) => `@/${directory}/*`),
      message: `${layer}/ may import only from the layers below it.`,
    },
    { group: ['../*'], message: 'Use the @/ alias outside the current directory.' },
  ];
  if (layer === 'lib') {
    patterns.push({
      regex: '^(react|@react-|expo|@expo|@tanstack/react)',
      message: 'lib/ is plain TypeScript, with no React or React Native.',
    });
  }
  return { files: [`${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'test-results/',
    'playwright-report/',
    'lib/api/generated.d.ts',
    'dev/backendStub/recordings/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...layers.map(restrictLayerImports),
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/*'] }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
