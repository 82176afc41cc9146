import type { product as source } from "../en/product";
import type { Translation } from "../Translation";

export const product: Translation<typeof source> = {};
