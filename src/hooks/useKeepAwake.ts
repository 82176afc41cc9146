import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId } from "react";

import { useServices } from "@contexts/ServicesContext";

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  const tag = useId();

  useEffect(() => {
    if (!isFocused) return;
    void keepAwake.activate(tag);
    return () => void keepAwake.deactivate(tag);
  }, [isFocused, keepAwake, tag]);
}
