import { useEffect } from "react";

import { useSession } from "@contexts/SessionContext";
import { startProductSync } from "@workflows/products/startProductSync";

/** Finishes the lookups that were left unanswered. Mount it once. */
export function useProductLookupSync(): void {
  const session = useSession();
  useEffect(() => startProductSync(session), [session]);
}
