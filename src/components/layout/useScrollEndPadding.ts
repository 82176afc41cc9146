import { createContext, use } from "react";

import { SPACING } from "@constants/theme";

import { FLOATING_ACTION_CLEARANCE } from "../buttons/FloatingAction";

/** Height of the system's bottom inset that overlaps the screen's body: 0 above any bar. */
export const BodyInsetContext = createContext(0);

/** Bottom padding that lets the end of a screen's body scroll clear of what overlaps it. */
export function useScrollEndPadding(hasFloatingAction = false): number {
  return use(BodyInsetContext) + (hasFloatingAction ? FLOATING_ACTION_CLEARANCE : SPACING.xl);
}
