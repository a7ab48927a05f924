const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// Tailwind's configuration and the favicon in app.json resolve from the working directory, so Expo
// must run from the parent directory with `dev` as its project argument.
module.exports = withNativeWind(getDefaultConfig(__dirname), require("../nativewind.config"));
