const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const rules = path.join(__dirname, '..', 'rules');

config.watchFolders = [...config.watchFolders, rules];

config.resolver.resolveRequest = (context, name, platform) =>
  name.startsWith('#rules/')
    ? { type: 'sourceFile', filePath: path.join(rules, name.slice('#rules/'.length)) }
    : context.resolveRequest(context, name, platform);

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
