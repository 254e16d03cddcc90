const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * React Native measures text by glyph advances, but Android 15 wraps it by glyph bounds, which can cut the
 * last word of a content-sized label. This restores wrapping by advances.
 */
module.exports = function withAdvanceTextWidth(expoConfig) {
  return withAndroidStyles(expoConfig, (config) => ({
    ...config,
    modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    }),
  }));
};
