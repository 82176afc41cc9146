import { getRandomBytesAsync } from "expo-crypto";

const KEY_BYTE_COUNT = 32;

/** Uses the async API: in development the sync one can fall back to `Math.random`. */
export async function generateKey(): Promise<string> {
  const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}
