import { createRequiredContext } from "./createRequiredContext";

/** Provides the function that erases all data and starts the app again, on First run. */
export const [EraseContext, useEraseAndRestart] = createRequiredContext<() => void>("EraseContext");
