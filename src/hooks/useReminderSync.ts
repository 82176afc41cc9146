import { useEffect } from "react";

import { useSession } from "@contexts/SessionContext";
import { STOCK_TABLE } from "@db/repositories/stockRepository";
import { startReminderSync } from "@workflows/reminders/syncReminders";

/** Syncs reminders on launch, on foreground, and after a change of stock, language or settings. */
export function useReminderSync(): void {
  const session = useSession();

  useEffect(() => {
    const startSync = () => startReminderSync(session);
    startSync();
    const unsubscribeFromChanges = session.database.subscribe([STOCK_TABLE, "profile"], startSync);
    const unsubscribeFromForeground = session.services.appState.subscribeToForeground(startSync);
    return () => {
      unsubscribeFromChanges();
      unsubscribeFromForeground();
    };
  }, [session]);
}
