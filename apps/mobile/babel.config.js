// A worklet carries its own source for a phone's UI thread. In a browser that is 300 KB which is never run.
const WORKLETS_FOR_WEB = ["react-native-worklets/plugin", { omitNativeOnlyData: true }];

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { worklets: !isWeb }]],
    plugins: ["@lingui/babel-plugin-lingui-macro", ...(isWeb ? [WORKLETS_FOR_WEB] : [])],
  };
};
