const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
]

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/{domain,store}/**/*.test.js'],
      transform: { '\\.js$': 'babel-jest', '\\.webp$': 'jest-expo/src/preset/assetFileTransformer.js' },
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots: ['<rootDir>/tests'],
      testMatch: ['<rootDir>/tests/{adapters,components,hooks,screens}/**/*.test.js'],
      resolver: 'react-native-worklets/jest/resolver',
      // Metro compiles these from source, which their worklets depend on.
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        '^react-native-gesture-handler/(ReanimatedSwipeable)$': 'react-native-gesture-handler/src/components/$1',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
      ],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeModules.js'],
    },
  ],
}
