import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFileSharer } from "./createFileSharer";

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const fileSharer = createFileSharer();
const FILE_NAME = "inchstone-2027-01-14.json";

function readSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri).text();
}

test("shares a file in the cache directory with its name and the JSON type", async () => {
  await fileSharer.shareJsonFile(FILE_NAME, "{}");

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringContaining(`/cache/exports/${FILE_NAME}`),
    {
      mimeType: "application/json",
    },
  );
});

test("keeps emoji, quotes and line breaks unchanged", async () => {
  const content = JSON.stringify({ note: '📚 "Dune"\nchapter 2' }, null, 2);

  await fileSharer.shareJsonFile(FILE_NAME, content);

  expect(await readSharedFile()).toBe(content);
});

test("replaces an earlier file of the same name", async () => {
  await fileSharer.shareJsonFile(FILE_NAME, '{"goals":[1,2,3]}');
  await fileSharer.shareJsonFile(FILE_NAME, "{}");

  expect(await readSharedFile()).toBe("{}");
});

test("rejects when the share sheet cannot open", async () => {
  shareAsync.mockRejectedValueOnce(new Error("Sharing is unavailable"));

  await expect(fileSharer.shareJsonFile(FILE_NAME, "{}")).rejects.toThrow("Sharing is unavailable");
});

test("the next start deletes a shared file", async () => {
  await fileSharer.shareJsonFile(FILE_NAME, "{}");

  createFileSharer();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
