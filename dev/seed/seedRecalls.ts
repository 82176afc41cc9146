import { syncRecalls } from "@workflows/recalls/syncRecalls";
import type { Session } from "@workflows/session";

/** Downloads the sample feed, in which no recall concerns the seeded stock. */
export async function seedRecalls(session: Session): Promise<void> {
  await syncRecalls(session);
}
