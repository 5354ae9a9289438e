const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  'immer',
  'react-redux',
  '@reduxjs',
];

const SCRIPTS = '\\.[jt]sx?$';
const babelOptionsFor = (platform) => require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS][1];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Names the cache folder, which would otherwise follow the checkout's path.
  id: `gold-shop-${platform}`,
  transform: { [SCRIPTS]: ['<rootDir>/test/transformer.js', babelOptionsFor(platform)] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['\\.unit\\.test\\.ts$'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // The Node build of axios makes real requests; the one a phone gets needs a native network stack.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/startHost.js',
  globalTeardown: '<rootDir>/test/stopHost.js',
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  // The query cache keeps timers for data that no screen shows any more.
  forceExit: true,
};
