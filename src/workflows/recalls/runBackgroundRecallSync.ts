import type { Services } from "@services/Services";

export async function runBackgroundRecallSync(_services: Services): Promise<void> {}
