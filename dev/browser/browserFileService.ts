import type { FileService } from "@services/files/FileService";

function downloadFile(file: File): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

/** Downloads whatever a phone would put on its share sheet. */
export function createBrowserFileService(): FileService {
  const exportFiles = new Map<string, File>();
  return {
    async createExportFile(fileName) {
      const chunks: BlobPart[] = [];
      return {
        append: async (bytes) => void chunks.push(bytes.slice()),
        async close() {
          exportFiles.set(fileName, new File(chunks, fileName));
          return fileName;
        },
      };
    },
    async shareFile(uri) {
      const file = exportFiles.get(uri);
      if (!file) throw new Error(`uri must name a closed export file; received "${uri}"`);
      downloadFile(file);
    },
    shareText: async (text) => downloadFile(new File([text], "cellier.txt")),
    async pickFile() {
      const file = await chooseFile();
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      };
    },
    deleteTemporaryFiles: async () => exportFiles.clear(),
    clearCaches: async () => {},
  };
}
