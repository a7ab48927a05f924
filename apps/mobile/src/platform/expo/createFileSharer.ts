import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharer } from "../services";

export function createFileSharer(): FileSharer {
  // An Android app can read a file after `shareAsync` resolves, so it is deleted at the next start.
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) directory.delete();

  return {
    async shareJsonFile(fileName, content): Promise<void> {
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(content);
      // iOS derives the type from the extension of `fileName`.
      await shareAsync(file.uri, { mimeType: "application/json" });
    },
  };
}
