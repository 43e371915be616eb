const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro watches only dev/ by default, and would not reload an edit to App.js or src/.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
