/** The options of `withNativeWind`, shared by the phone build, the browser preview and Jest. */
module.exports = {
  input: require.resolve("./src/theme/global.css"),
  configPath: require.resolve("./tailwind.config.ts"),
  // The native default is 14, which would make every spacing class smaller than in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
