import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const COLOR_NAME = 'colorAccent';

/** Replaces AppCompat's default teal in the date and time dialogs and the text selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  const { Colors, Styles } = AndroidConfig;

  config = withAndroidColors(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value: light,
    });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value: dark,
    });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
