import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** expo-notifications asks for push, which local reminders don't need. List this first: plugins run last to first. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

export default withoutPush;
