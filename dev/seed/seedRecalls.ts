import type { Session } from "@workflows/session";

export async function seedRecalls(_session: Session): Promise<void> {}
