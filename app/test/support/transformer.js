const { createTransformer } = require('babel-jest');

// As in the app's own bundles, a module loads when it is first used, so fewer need compiling.
const lazyImports = (name) => !['expo', 'expo-asset'].includes(name);

exports.createTransformer = (options) =>
  createTransformer({
    ...options,
    presets: [['babel-preset-expo', { lazyImports }]],
    plugins: ['dynamic-import-node'],
  });
