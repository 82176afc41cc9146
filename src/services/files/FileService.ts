export interface ExportFileWriter {
  append(bytes: Uint8Array): Promise<void>;
  /** Closes the file and returns its URI. */
  close(): Promise<string>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns up to `length` bytes from `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileService {
  /** Creates or replaces `fileName` in the export cache directory. */
  createExportFile(fileName: string): Promise<ExportFileWriter>;
  /** Opens the share sheet. Resolves the same whether the user shares or cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the plaintext exports and the document picker's copies. */
  deleteTemporaryFiles(): Promise<void>;
  /** Clears the image and HTTP caches. */
  clearCaches(): Promise<void>;
}
