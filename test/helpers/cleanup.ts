type Cleanup = () => void | Promise<void>;

const cleanups: Cleanup[] = [];

export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Runs every registered cleanup, newest first, even if one throws. Jest calls it after each test. */
export async function runCleanups(): Promise<void> {
  const cleanup = cleanups.pop();
  if (!cleanup) return;
  try {
    await cleanup();
  } finally {
    await runCleanups();
  }
}
