import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from "expo/config-plugins";

/** The time picker takes the theme's accent, which is teal unless set. */
const withGreyAccent: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return mod;
  });

export default withGreyAccent;
