/** Holds the database key, 64 hexadecimal digits, outside the database. */
export interface KeyStore {
  /** Resolves to `null` if there is no key. Rejects if the store is unavailable. */
  getKey(): Promise<string | null>;
  /** Generates a random key, stores it and returns it. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
}
