import { getProfile } from "@db/repositories/profileRepository";

import { notifyNewMatches } from "../recalls/recallNotifications";
import { defineSessionState, type Session } from "../session";
import { syncReminders } from "./syncReminders";

const getRequestState = defineSessionState(() => ({ hasRequested: false }));

async function requestOnce(session: Session): Promise<void> {
  const { notifications } = session.services;
  const state = getRequestState(session);
  const { notificationsOn } = await getProfile(session.database);
  const permission = await notifications.getPermission();
  if (state.hasRequested || !notificationsOn || permission !== "requestable") return;

  state.hasRequested = true;
  // The first sync creates the Android channels, which must exist before the prompt.
  await syncReminders(session);
  if ((await notifications.requestPermission()) !== "granted") return;
  // The item just saved may be recalled, and that notification was waiting for the permission.
  await Promise.all([notifyNewMatches(session), syncReminders(session)]);
}

/**
 * Call it after a commit that added stock, without waiting for the user's answer. It prompts at
 * most once a session, and never rejects: the items are saved whatever happens here.
 */
export function requestReminderPermission(session: Session): Promise<void> {
  return requestOnce(session).catch(() => undefined);
}
