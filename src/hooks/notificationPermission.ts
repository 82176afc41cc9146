import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@contexts/ServicesContext";
import { syncReminders } from "@workflows/reminders/syncReminders";

import { useSessionMutation } from "./useSessionMutation";

/** Reads the permission again on return from the system settings. */
export function useNotificationPermission() {
  const { appState, notifications } = useServices();
  const queryFn = () => notifications.getPermission();
  const { data: status, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn,
    staleTime: 0,
  });

  useEffect(() => appState.subscribeToForeground(() => void refetch()), [appState, refetch]);

  const { mutate: requestPermission } = useSessionMutation(
    async (session) => {
      if ((await notifications.requestPermission()) === "granted") await syncReminders(session);
    },
    { onSettled: () => refetch() },
  );

  return { status, requestPermission };
}
