import type { ScheduledNotification } from "@services/notifications/NotificationService";
import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from "date-fns/constants";
import { format } from "date-fns/format";
import { useEffect, useState } from "react";

import { MenuButton, MenuNote, MenuSection } from "./MenuControls";
import type { DevEnvironment } from "../createDevEnvironment";

const REFRESH_INTERVAL_MS = 1000;

function formatInstant(instant: Date): string {
  return format(instant, "EEE d MMM yyyy, HH:mm");
}

/** The clock controls and the notifications that moving it would deliver. */
export function TimeSections({ services }: Pick<DevEnvironment, "services">) {
  const { clock, notifications } = services;
  const [now, setNow] = useState(clock.getNow);
  const [scheduled, setScheduled] = useState<ScheduledNotification[]>([]);

  useEffect(() => clock.subscribe(() => setNow(clock.getNow())), [clock]);

  // A phone's notification centre reports no changes, so the list is polled.
  useEffect(() => {
    const refreshList = () => notifications.getScheduled().then(setScheduled);
    const timer = setInterval(refreshList, REFRESH_INTERVAL_MS);
    void refreshList();
    return () => clearInterval(timer);
  }, [notifications]);

  return (
    <>
      <MenuSection title={`Clock: ${formatInstant(now)}`}>
        <MenuButton label="+1 hour" onPress={() => clock.advance(millisecondsInHour)} />
        <MenuButton label="+1 day" onPress={() => clock.advance(millisecondsInDay)} />
        <MenuButton label="+1 week" onPress={() => clock.advance(millisecondsInWeek)} />
        <MenuButton label="Reset" onPress={clock.reset} />
      </MenuSection>
      <MenuSection title={`Scheduled notifications: ${scheduled.length}`}>
        {scheduled.map(({ id, triggerAt, title, body }) => (
          <MenuNote key={id}>{`${formatInstant(triggerAt)}\n${title}: ${body}`}</MenuNote>
        ))}
      </MenuSection>
    </>
  );
}
