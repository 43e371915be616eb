const appConfig = require('../app.config');

// This project only serves JavaScript: a development build gets its native settings from the root
// config. Its file paths and plugins are relative to the root, so they are replaced here.
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  icon: undefined,
  ios: { ...appConfig.ios, icon: undefined },
  android: { ...appConfig.android, adaptiveIcon: undefined },
  web: { favicon: '../assets/icon.png' },
  updates: { enabled: false },
  plugins: [],
};
