import type { FileSharer } from "../../src/platform/services";

export type FakeFileSharer = FileSharer & {
  sharedFiles: { fileName: string; content: string }[];
  shouldFail: boolean;
};

export function createFakeFileSharer(): FakeFileSharer {
  const fileSharer: FakeFileSharer = {
    sharedFiles: [],
    shouldFail: false,
    async shareJsonFile(fileName, content) {
      if (fileSharer.shouldFail) throw new Error(`Simulated failure to share ${fileName}`);
      fileSharer.sharedFiles.push({ fileName, content });
    },
  };
  return fileSharer;
}
