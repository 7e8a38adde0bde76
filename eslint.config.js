const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')

// Each directory of app/, with the other directories that it may import.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'context', 'style', 'domain', 'generated'],
  screens: ['components', 'hooks', 'context', 'style', 'domain', 'generated'],
  components: ['hooks', 'context', 'style', 'domain', 'generated'],
  hooks: ['store', 'api', 'context', 'domain', 'generated'],
  store: ['api', 'domain', 'generated'],
  api: ['domain', 'generated'],
  adapters: ['domain', 'generated'],
  domain: ['generated'],
  config: [],
  context: [],
  style: [],
}

const RESTRICTED_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `app/${directory}`,
    from: 'app',
    except: [directory, ...allowedDirectories],
  })),
  { target: 'app/components/core', from: 'app', except: ['components/core', 'context', 'style'] },
  { target: 'App.js', from: ['app/adapters', 'app/config'] },
  { target: ['app', 'App.js', 'index.js'], from: ['dev', 'tests'] },
]

const DEVICE_MODULES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'expo-*',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-status-bar',
  ],
  message: 'Only app/adapters imports device modules.',
}
const HTTP_CLIENT = { group: ['axios'], message: 'Only app/api imports axios.' }
const UI_MODULES = { group: ['react', 'react-native*', 'expo'], message: 'This layer is independent of React.' }

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', '**/.expo', 'server', 'app/generated/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
    },
  },
  {
    files: ['app/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(
          property => ({ property, message: 'Hermes does not implement it.' }),
        ),
      ],
    },
  },
  restrictImports(['app/**'], [DEVICE_MODULES, HTTP_CLIENT]),
  restrictImports(['app/adapters/**'], [HTTP_CLIENT]),
  restrictImports(['app/api/**'], [DEVICE_MODULES, UI_MODULES]),
  restrictImports(['app/domain/**', 'app/store/**'], [DEVICE_MODULES, HTTP_CLIENT, UI_MODULES]),
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.js', '**/*.mjs', '{benchmarks,e2e,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
  },
])
