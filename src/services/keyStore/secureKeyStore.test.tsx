import { secureKeyStore } from "./secureKeyStore";

type Accessibility = "afterFirstUnlock" | "whenUnlocked";

const mockKeychain = {
  items: new Map<string, { value: string; accessibility: Accessibility }>(),
  lockState: "unlocked" as "unlocked" | "locked" | "neverUnlocked",
};

jest.mock("expo-crypto", () => ({
  // Bytes below 16 check that each one is padded to two digits.
  getRandomBytesAsync: async (byteCount: number) =>
    Uint8Array.from({ length: byteCount }, (_, index) => index),
}));

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  async setItemAsync(name: string, value: string, options: { keychainAccessible?: Accessibility }) {
    if (!/^[\w.-]+$/.test(name)) throw new Error("Invalid key provided to SecureStore");
    const accessibility = options.keychainAccessible ?? "whenUnlocked";
    mockKeychain.items.set(name, { value, accessibility });
  },
  async getItemAsync(name: string) {
    const item = mockKeychain.items.get(name);
    const { lockState } = mockKeychain;
    if (
      lockState === "neverUnlocked" ||
      (lockState === "locked" && item?.accessibility === "whenUnlocked")
    ) {
      throw new Error("User interaction is not allowed");
    }
    return item?.value ?? null;
  },
  deleteItemAsync: async (name: string) => void mockKeychain.items.delete(name),
}));

beforeEach(() => {
  mockKeychain.items.clear();
  mockKeychain.lockState = "unlocked";
});

it("encodes 32 random bytes as 64 hexadecimal digits", async () => {
  expect(await secureKeyStore.createKey()).toBe(
    "000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f",
  );
});

it("reads the key while the phone is locked", async () => {
  const key = await secureKeyStore.createKey();
  mockKeychain.lockState = "locked";

  expect(await secureKeyStore.getKey()).toBe(key);
});

it("rejects, and does not report a missing key, before the first unlock", async () => {
  await secureKeyStore.createKey();
  mockKeychain.lockState = "neverUnlocked";

  await expect(secureKeyStore.getKey()).rejects.toThrow("not allowed");
});

it("has no key after a deletion", async () => {
  await secureKeyStore.createKey();

  await secureKeyStore.deleteKey();

  expect(await secureKeyStore.getKey()).toBeNull();
});
