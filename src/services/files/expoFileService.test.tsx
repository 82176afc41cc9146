import { existsSync, readFileSync } from "node:fs";
import { fileURLToPath, pathToFileURL } from "node:url";

import { getDocumentAsync } from "expo-document-picker";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { clearSandbox, createSandboxFile, openHandles } from "@test/mocks/expoFileSystem";

import { expoFileService } from "./expoFileService";

jest.mock("expo-constants", () => ({ expoConfig: require("../../../app.json").expo }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("@test/mocks/expoFileSystem"));
jest.mock("expo-image", () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

afterEach(clearSandbox);

async function writeExportFile(...chunks: string[]): Promise<string> {
  const writer = await expoFileService.createExportFile("stock.csv");
  for (const chunk of chunks) await writer.append(Buffer.from(chunk));
  return fileURLToPath(await writer.close());
}

async function pickFileWith(content: string) {
  const uri = pathToFileURL(createSandboxFile("cache/DocumentPicker/copy", content)).href;
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: "backup.zip", uri, lastModified: 0 }] });
  return expoFileService.pickFile();
}

describe("exporting", () => {
  it("appends the chunks in order", async () => {
    expect(readFileSync(await writeExportFile("name\n", "Milk\n"), "utf8")).toBe("name\nMilk\n");
  });

  it("replaces an earlier export of the same name", async () => {
    await writeExportFile("first export");

    expect(readFileSync(await writeExportFile("second"), "utf8")).toBe("second");
  });
});

describe("sharing", () => {
  it("passes the MIME type to the share sheet", async () => {
    await expoFileService.shareFile("file:///stock.csv", "text/csv");

    expect(shareAsync).toHaveBeenCalledWith("file:///stock.csv", { mimeType: "text/csv" });
  });

  it("ignores a request made while the share sheet is open", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce({ code: "ERR_SHARING_IN_PROGRESS" });

    await expect(expoFileService.shareFile("file:///a.csv", "text/csv")).resolves.toBeUndefined();
  });

  it("reports any other failure", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Failed to share the file"));

    await expect(expoFileService.shareFile("file:///a.csv", "text/csv")).rejects.toThrow("Failed");
  });

  it("shares text as a message", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

    await expoFileService.shareText("Milk");

    expect(share).toHaveBeenCalledWith({ message: "Milk" });
  });
});

describe("picking", () => {
  it("returns null when the user cancels", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFileService.pickFile()).toBeNull();
  });

  it("gives the file's original name and its size", async () => {
    expect(await pickFileWith("abcdef")).toMatchObject({ name: "backup.zip", byteCount: 6 });
  });

  it.each([
    { offset: 2, length: 3, expectedText: "cde" },
    { offset: 4, length: 10, expectedText: "ef" },
    { offset: 6, length: 10, expectedText: "" },
  ])("reads $length bytes at offset $offset", async ({ offset, length, expectedText }) => {
    const file = await pickFileWith("abcdef");

    expect(Buffer.from(await file!.readBytes(offset, length)).toString()).toBe(expectedText);
  });

  it("leaves no file handle open after a read", async () => {
    await (await pickFileWith("abcdef"))!.readBytes(0, 1);

    expect(openHandles.size).toBe(0);
  });
});

describe("deleting", () => {
  it("deletes the exports and the picker's copies", async () => {
    const paths = [await writeExportFile("Milk"), createSandboxFile("cache/DocumentPicker/copy")];

    await expoFileService.deleteTemporaryFiles();

    expect(paths.filter((path) => existsSync(path))).toEqual([]);
  });

  it("resolves when there is no temporary file", async () => {
    await expect(expoFileService.deleteTemporaryFiles()).resolves.toBeUndefined();
  });

  it("deletes the platform's HTTP cache", async () => {
    const cachePath = createSandboxFile(
      Platform.OS === "android" ? "cache/http-cache/journal" : "cache/app.cellier/Cache.db",
    );

    await expoFileService.clearCaches();

    expect(existsSync(cachePath)).toBe(false);
  });

  it("clears both image caches", async () => {
    await expoFileService.clearCaches();

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});
