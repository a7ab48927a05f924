const path = require("node:path");

/** Returns the path of the git-ignored file that holds the compiled styles of `platform`. */
function getStylesPath(platform) {
  return path.join(__dirname, "../../.expo/jest", `styles.${platform}.json`);
}

module.exports = { getStylesPath };
