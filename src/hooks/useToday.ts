import { useSyncExternalStore } from "react";

import { useServices } from "@contexts/ServicesContext";
import { toCalendarDate, type CalendarDate } from "@domain/date/calendarDate";

/** Changes at midnight, and on return to the foreground on a later day. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(
    (listener) => clock.subscribe(listener),
    () => toCalendarDate(clock.getNow()),
  );
}
