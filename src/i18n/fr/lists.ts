import type { lists as source } from "../en/lists";
import type { Translation } from "../Translation";

export const lists: Translation<typeof source> = { defaultName: "Courses" };
