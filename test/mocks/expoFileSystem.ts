/** expo-file-system on Node's file system, with the native module's errors. */
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/** The space checks that paths are encoded on their way into a URI. */
export const sandboxDirectory = fs.mkdtempSync(join(tmpdir(), "cellier sandbox-"));

export const openHandles = new Set<object>();

class Entry {
  readonly uri: string;
  protected readonly path: string;

  constructor(parent: string | Entry, ...names: string[]) {
    const parentUri = typeof parent === "string" ? parent : parent.uri;
    if (!/^file:\/\/\S+$/.test(parentUri)) throw new Error(`URI is not absolute: ${parentUri}`);
    this.path = join(fileURLToPath(parentUri), ...names);
    this.uri = pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  /** Throws if the entry does not exist. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }

  write(content: Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? "a" : "w" });
  }

  open() {
    const content = new Uint8Array(fs.readFileSync(this.path));
    const handle = {
      offset: 0,
      readBytes: (length: number) => content.slice(handle.offset, handle.offset + length),
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }
}

export const FileMode = { ReadOnly: "r" };

export const Paths = { cache: new Directory(pathToFileURL(sandboxDirectory).href, "cache") };

/** Creates a file under the sandbox and returns its path. */
export function createSandboxFile(relativePath: string, content = ""): string {
  const path = join(sandboxDirectory, relativePath);
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return path;
}

export function clearSandbox(): void {
  fs.rmSync(sandboxDirectory, { recursive: true, force: true });
}
