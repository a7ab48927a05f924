import type { FileSharer } from "../../src/platform/services";

export const downloadFileSharer: FileSharer = {
  async shareJsonFile(fileName, content): Promise<void> {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: "application/json" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
