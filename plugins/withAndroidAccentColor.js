const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function addThemeAttribute(config) {
  Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/**
 * Replaces AppCompat's teal in the date picker and the text selection handles. The date picker's
 * own plugin is not used, because it forces a light dialog in the dark theme.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);
};
