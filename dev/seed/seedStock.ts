import type { Session } from "@workflows/session";

export async function seedStock(_session: Session): Promise<void> {}
