import * as SecureStore from "expo-secure-store";

import { generateKey } from "./generateKey";
import type { KeyStore } from "./KeyStore";

const KEY_NAME = "cellier.databaseKey";

// The default, WHEN_UNLOCKED, makes the background task's read throw on a locked iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureKeyStore: KeyStore = {
  getKey: () => SecureStore.getItemAsync(KEY_NAME, OPTIONS),
  async createKey() {
    const key = await generateKey();
    await SecureStore.setItemAsync(KEY_NAME, key, OPTIONS);
    return key;
  },
  deleteKey: () => SecureStore.deleteItemAsync(KEY_NAME, OPTIONS),
};
