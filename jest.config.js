const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/setup/libraryMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleError.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
    },
  };
}

// Screens and adapters differ by platform. Rules and storage do not, so they run once.
const PLATFORM_TESTS = [
  '<rootDir>/test/**/*.test.tsx',
  '<rootDir>/src/adapters/**/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}']),
    createProject('android', PLATFORM_TESTS),
  ],
};
