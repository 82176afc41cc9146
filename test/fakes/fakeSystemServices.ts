export function createFakeKeepAwake() {
  const activeTags = new Set<string>();
  return {
    activate: async (tag: string) => void activeTags.add(tag),
    deactivate: async (tag: string) => void activeTags.delete(tag),
    isActive: () => activeTags.size > 0,
  };
}

export function createFakeLinks() {
  const links = {
    openedUrls: [] as string[],
    settingsOpenCount: 0,
    async openSystemSettings() {
      links.settingsOpenCount += 1;
    },
    async openUrl(url: string) {
      links.openedUrls.push(url);
    },
  };
  return links;
}

/** Returns UUIDs that count up from 1, so that test runs are repeatable. */
export function createIdGenerator(): () => string {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
}
