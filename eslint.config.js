const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

/** A directory of `src/` imports only from its own tier and the tiers after it. */
const TIERS = [
  ['navigation'],
  ['screens'],
  ['layouts', 'components'],
  ['contexts'],
  ['services'],
  ['reports', 'storage', 'ports', 'widgets'],
  ['i18n'],
  ['domain'],
  ['lib'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const tierZones = TIERS.slice(1).map((tier, index) => ({
  target: toSourcePaths(tier),
  from: toSourcePaths(TIERS.slice(0, index + 1).flat()),
  message: 'Imports run one way. See docs/architecture.md.',
}));

const screenAreaZones = readdirSync(`${__dirname}/src/screens`).map((area) => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`],
  message: 'Move what two screen areas share to src/components.',
}));

const IMPORT_ZONES = [
  ...tierZones,
  ...screenAreaZones,
  { target: './src/adapters', from: toSourcePaths([...TIERS.slice(0, 5).flat(), 'storage', 'reports']) },
  { target: [...toSourcePaths(TIERS.flat()), './src/App.tsx'], from: ['./src/adapters', './modules'] },
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
];

/** Importing a barrel adds every icon, date function or component to the bundle. */
const BARRELS = ['lucide-react-native', 'date-fns', 'heroui-native'].map((name) => ({
  name,
  message: 'Import the single module instead.',
}));

const NATIVE_SERVICE_LIBRARIES = {
  regex:
    '^(@notifee/|@kingstinct/|@react-native-community/datetimepicker|react-native-(mmkv|health-connect|webview)|expo-(calendar|clipboard|constants|crypto|document-picker|file-system|haptics|linking|localization|print|secure-store|sharing))',
  message: 'Only src/adapters imports a native service library.',
};

const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'build/', 'ios/', 'android/', 'src/uniwind-env.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-restricted-imports': ['error', { paths: BARRELS }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // The type checker covers these, and they parse all of node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  // The developer panel sets the fakes' public fields.
  { files: ['dev/panel/**'], rules: { 'react-hooks/immutability': 'off' } },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARRELS, patterns: [NATIVE_SERVICE_LIBRARIES] }] },
  },
]);
