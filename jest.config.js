const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'jsonc-parser',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/environment.js',
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    // The compiled copy defines its gesture callbacks in a form that logs a worklet warning.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};
