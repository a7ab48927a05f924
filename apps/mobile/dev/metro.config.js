const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Tailwind resolves its configuration from the working directory, so Expo must run from the parent
// directory with `dev` as its project argument.
module.exports = withNativeWind(getDefaultConfig(__dirname), require("../nativewind.config"));
