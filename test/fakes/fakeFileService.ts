import type { FileService } from "@services/files/FileService";

export type StoredFile = { name: string; bytes: Uint8Array };

export type FakeFileService = FileService & {
  /** The closed export files, by URI, until `deleteTemporaryFiles`. */
  exportFiles: Map<string, StoredFile>;
  sharedFiles: (StoredFile & { mimeType: string })[];
  sharedTexts: string[];
  /** What the user picks; `null` cancels the picker. */
  fileToPick: StoredFile | null;
  /** While set, writing an export file rejects with it. */
  writeError: Error | null;
  cacheClearCount: number;
};

export function createFakeFileService(): FakeFileService {
  const files: FakeFileService = {
    exportFiles: new Map(),
    sharedFiles: [],
    sharedTexts: [],
    fileToPick: null,
    writeError: null,
    cacheClearCount: 0,
    async createExportFile(name) {
      const chunks: Uint8Array[] = [];
      return {
        async append(bytes) {
          if (files.writeError) throw files.writeError;
          chunks.push(bytes.slice());
        },
        async close() {
          const uri = `file:///exports/${name}`;
          files.exportFiles.set(uri, { name, bytes: new Uint8Array(Buffer.concat(chunks)) });
          return uri;
        },
      };
    },
    async shareFile(uri, mimeType) {
      const file = files.exportFiles.get(uri);
      if (!file) throw new Error(`uri must name a closed export file; received "${uri}"`);
      files.sharedFiles.push({ ...file, mimeType });
    },
    async shareText(text) {
      files.sharedTexts.push(text);
    },
    async pickFile() {
      if (!files.fileToPick) return null;
      const { name, bytes } = files.fileToPick;
      return {
        name,
        byteCount: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
      };
    },
    async deleteTemporaryFiles() {
      files.exportFiles.clear();
    },
    async clearCaches() {
      files.cacheClearCount += 1;
    },
  };
  return files;
}
