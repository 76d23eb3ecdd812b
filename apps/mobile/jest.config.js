/* global __dirname */
const { availableParallelism } = require('node:os');
const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

module.exports = {
  preset: 'jest-expo',
  rootDir,
  roots: ['<rootDir>/apps/mobile', '<rootDir>/test/app'],
  testMatch: ['**/*.test.tsx'],
  // The default leaves one of 2 cores idle, and each further worker repeats the first compilation of React Native.
  maxWorkers: Math.min(3, availableParallelism()),
  testTimeout: 120_000,
  resolver: '<rootDir>/test/app/jest-resolver.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/jest-setup.tsx'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
    // The React Native build needs XMLHttpRequest, whose Jest mock resolves every request with no data.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    // Its lib/ holds worklets that were compiled for Reanimated 2; Metro uses src too.
    '^react-native-draggable-flatlist$': '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
    // Its lib/ lacks the worklet annotations that Babel adds to src, which Metro uses.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|nanoid))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};
