import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharer } from "../services";

export const fileSharer: FileSharer = {
  async shareJsonFile(fileName, content): Promise<void> {
    // The file stays in the cache, because an Android app can read it after `shareAsync` resolves.
    const file = new File(Paths.cache, fileName);
    file.write(content);
    // iOS derives the type from the extension of `fileName`.
    await shareAsync(file.uri, { mimeType: "application/json" });
  },
};
