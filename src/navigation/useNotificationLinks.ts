import { useEffect } from "react";
import { match } from "ts-pattern";

import { useServices } from "@contexts/ServicesContext";
import type { NotificationTarget } from "@services/notifications/NotificationService";

import { navigationRef } from "./navigationRef";

function openTarget(target: NotificationTarget): void {
  match(target)
    .with({ kind: "stockItems" }, ({ itemIds }) => navigationRef.navigate("UseFirst", { itemIds }))
    .with({ kind: "recallMatches" }, () => navigationRef.navigate("StockCheck"))
    .with({ kind: "recallFeed" }, () =>
      navigationRef.navigate("Tabs", { screen: "Recalls" }, { pop: true }),
    )
    .exhaustive();
}

/** Opens the target of a tapped notification. Call it under the navigator that holds the targets. */
export function useNotificationLinks(): void {
  const { notifications } = useServices();

  useEffect(() => {
    let unsubscribeFromTaps: (() => void) | undefined;
    const subscribeToTaps = () => {
      unsubscribeFromTaps = notifications.subscribeToTaps(openTarget);
    };
    // The tap that launched the app is reported at once, and needs a ready navigator.
    if (navigationRef.isReady()) subscribeToTaps();
    const unsubscribeFromReady = navigationRef.addListener("ready", () => {
      if (!unsubscribeFromTaps) subscribeToTaps();
    });
    return () => {
      unsubscribeFromReady();
      unsubscribeFromTaps?.();
    };
  }, [notifications]);
}
