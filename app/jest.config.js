// The same tests run as an iPhone and as an Android phone.
const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const [, options] = preset.transform[scripts];
  return {
    ...preset,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/*.test.js'],
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/native.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^#rules/(.*)': '<rootDir>/../rules/$1' },
    transform: {
      ...preset.transform,
      [scripts]: ['<rootDir>/test/support/transformer.js', options],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 180_000 };
