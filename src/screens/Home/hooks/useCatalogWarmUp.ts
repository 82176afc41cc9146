import { useEffect } from "react";

import { useProfile } from "@contexts/ProfileContext";
import { useSession } from "@contexts/SessionContext";
import { buildCatalogIndexes } from "@workflows/stock/buildCatalogIndexes";

/** Waits for `isHomeDrawn`, so that the catalog's indexes delay neither the launch nor a tap. */
export function useCatalogWarmUp(isHomeDrawn: boolean): void {
  const session = useSession();
  const { language } = useProfile();

  useEffect(() => {
    if (isHomeDrawn) void buildCatalogIndexes(session, language);
  }, [isHomeDrawn, session, language]);
}
