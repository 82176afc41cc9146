import Constants from "expo-constants";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { FileService } from "./FileService";

const EXPORT_DIRECTORY_NAME = "exports";
const DOCUMENT_PICKER_DIRECTORY_NAME = "DocumentPicker";

/** OkHttp's cache on Android; on iOS the URL session names its cache after the bundle. */
function getHttpCacheDirectoryName(): string | undefined {
  return Platform.OS === "android" ? "http-cache" : Constants.expoConfig?.ios?.bundleIdentifier;
}

function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

function readFileBytes(file: File, offset: number, length: number): Uint8Array {
  const readableLength = Math.min(length, file.size - offset);
  if (readableLength <= 0) return new Uint8Array();
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(readableLength);
  } finally {
    handle.close();
  }
}

export const expoFileService: FileService = {
  async createExportFile(fileName) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    // No handle stays open between chunks, so an abandoned export leaks nothing.
    return {
      append: async (bytes) => file.write(bytes, { append: true }),
      close: async () => file.uri,
    };
  },

  async shareFile(uri, mimeType) {
    try {
      await shareAsync(uri, { mimeType });
    } catch (error) {
      // Android rejects a second request while the first one's sheet is open.
      if ((error as { code?: string }).code !== "ERR_SHARING_IN_PROGRESS") throw error;
    }
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async pickFile() {
    // Android's file providers disagree on MIME types, so the caller validates the content.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: async (offset, length) => readFileBytes(file, offset, length),
    };
  },

  async deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(DOCUMENT_PICKER_DIRECTORY_NAME);
  },

  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    const httpCacheDirectoryName = getHttpCacheDirectoryName();
    if (httpCacheDirectoryName) deleteCacheDirectory(httpCacheDirectoryName);
  },
};
