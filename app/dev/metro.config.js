// Expo's dev server uses two functions that Node 20 lacks: Promise.withResolvers on each rebuild,
// and fs.globSync to find the directories to watch.
require('core-js/es/promise/with-resolvers');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
