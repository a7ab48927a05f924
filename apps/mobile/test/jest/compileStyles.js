const { execFile } = require("node:child_process");
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { promisify } = require("node:util");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");
const { configPath, inlineRem, input } = require("../../nativewind.config");
const { getStylesPath } = require("./getStylesPath");

async function compilePlatformStyles(platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli"), "--input", input],
    { cwd: path.dirname(configPath), env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem });
  const stylesPath = getStylesPath(platform);
  await mkdir(path.dirname(stylesPath), { recursive: true });
  await writeFile(stylesPath, JSON.stringify(styles));
}

/** Does the work of NativeWind's Metro plugin, without which `className` has no effect in Jest. */
module.exports = async function compileStyles() {
  await Promise.all(["ios", "android"].map(compilePlatformStyles));
};
