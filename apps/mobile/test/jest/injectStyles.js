import { readFileSync } from "node:fs";
import { Platform } from "react-native";
// NativeWind skips this registration of the core components when NODE_ENV is "test".
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import { getStylesPath } from "./getStylesPath";

const stylesJson = readFileSync(getStylesPath(Platform.OS), "utf8");

// JSON stores an undefined array element as null, and the runtime expects undefined.
injectData(JSON.parse(stylesJson, (_key, value) => value ?? undefined));
