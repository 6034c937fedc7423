const { availableParallelism } = require('node:os');

/** Packages that publish only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '@exodus',
  '@expo',
  '@op-engineering',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'fossil-delta',
  'immer',
  'p-limit',
  'p-map',
  'react-native',
  'react-redux',
  'saxen',
  'standard-navigation',
  'uuid',
  'yocto-queue',
  'content-disposition',
  'cookie',
];

const sharedConfig = {
  // Jest runs CommonJS, so `import()` is compiled to `require`.
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  moduleNameMapper: { '^@(app|dev|test)/(.*)$': '<rootDir>/$1/$2' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...sharedConfig,
    displayName,
    testMatch,
    setupFiles: ['<rootDir>/test/setup/propertyTests.ts'],
  };
}

function createAppProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '<rootDir>/test/setup/propertyTests.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeLibraries.js'],
  };
}

module.exports = {
  // On two cores, the default would run every suite in one process.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // Each App suite leaves its copy of React Native in the worker's heap.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 240_000,
  projects: [
    createNodeProject('node', ['<rootDir>/{bench,dev,domain,packages}/**/*.test.ts']),
    createAppProject('ios', ['<rootDir>/{app,test/acceptance,test/app}/**/*.test.{ts,tsx}']),
    createAppProject('android', [
      '<rootDir>/{app/components,app/platform,test/acceptance}/**/*.test.{ts,tsx}',
    ]),
    createNodeProject('native', ['<rootDir>/test/native/**/*.test.ts']),
    {
      ...createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
      globalSetup: '<rootDir>/test/browser/globalSetup.ts',
    },
  ],
};
