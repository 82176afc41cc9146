import { randomBytes } from "node:crypto";

import type { KeyStore } from "@services/keyStore/KeyStore";

export type FakeKeyStore = KeyStore & {
  key: string | null;
  /** While `true` every call rejects, as the Keychain does before the first unlock. */
  isLocked: boolean;
};

export function createFakeKeyStore(): FakeKeyStore {
  function throwIfLocked() {
    if (keyStore.isLocked) throw new Error("The key store is locked");
  }

  const keyStore: FakeKeyStore = {
    key: null,
    isLocked: false,
    async getKey() {
      throwIfLocked();
      return keyStore.key;
    },
    async createKey() {
      throwIfLocked();
      keyStore.key = randomBytes(32).toString("hex");
      return keyStore.key;
    },
    async deleteKey() {
      throwIfLocked();
      keyStore.key = null;
    },
  };
  return keyStore;
}
