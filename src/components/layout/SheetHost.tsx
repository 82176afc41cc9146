import { PortalProvider } from "@gorhom/portal";
import type { ReactNode } from "react";

import { useAppSelector } from "@redux/store";

import { Column } from "./Flex";

/** Draws open sheets over `children`, which screen readers skip meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useAppSelector((state) => state.overlay.openSheetCount > 0);
  return (
    <Column isFlexible collapsable={false}>
      <PortalProvider>
        <Column isFlexible collapsable={false} aria-hidden={hasOpenSheet}>
          {children}
        </Column>
      </PortalProvider>
    </Column>
  );
}
