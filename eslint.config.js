const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** A layer may import only from itself and the layers below it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores', 'services'],
  ['domain', 'utils'],
];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((higherLayer) => ({
      target: layer.map((name) => `./src/${name}`),
      from: `./src/${higherLayer}`,
      except: higherLayer === 'services' ? ['./api/schema.d.ts'] : [],
    })),
);

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'ListFormat' },
];
const missingHermesSyntax = [
  'Property[key.name=/^(notation|signDisplay)$/]',
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/ios', '**/android', '**/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { curly: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
            { target: ['./src', './dev', './index.ts'], from: './server' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Use expo-crypto.' }],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...missingHermesSyntax.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'The root import bundles the whole package. Import one file of it.',
        })),
      ],
    },
  },
]);
