import type { Session } from "@workflows/session";

export async function seedShopping(_session: Session): Promise<void> {}
