import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

/** Android draws its date dialog, the text cursor and selection handles in the theme's accent, which is teal unless set. */
const withAndroidAccent: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
  for (const [withColors, value] of [
    [withAndroidColors, light],
    [withAndroidColorsNight, dark],
  ] as const) {
    config = withColors(config, (mod) => ({
      ...mod,
      modResults: Colors.assignColorValue(mod.modResults, { name, value }),
    }));
  }

  const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  return withAndroidStyles(config, (mod) => ({ ...mod, modResults: Styles.assignStylesValue(mod.modResults, item) }));
};

// Expo loads a plugin by its default export.
export default withAndroidAccent;
