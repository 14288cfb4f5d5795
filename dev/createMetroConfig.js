const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The root's Metro config, for an entry point whose `projectRoot` is inside `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(__dirname)];
  return withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
