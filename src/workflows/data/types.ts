/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export type ExportedFile = { uri: string; mimeType: string };
