import type { Session } from "@workflows/session";

export async function seedProducts(_session: Session): Promise<void> {}
