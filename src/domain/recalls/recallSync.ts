import { subMonths } from "date-fns/subMonths";

import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
  toLocalInstant,
  type CalendarDate,
} from "../date/calendarDate";

const HOUR_MS = 3_600_000;
const SYNC_INTERVAL_MS = 6 * HOUR_MS;
const STALE_AGE_MS = 48 * HOUR_MS;
const RETENTION_MONTH_COUNT = 24;
/** Records are backdated by up to several weeks, so each sync reads these days again. */
const RECENT_DAY_COUNT = 45;
const OVERLAP_DAY_COUNT = 30;
/** Keeps a reply small enough to parse in one short step, even at ten times the usual volume. */
const WINDOW_DAY_COUNT = 15;

export type RecallSyncState = {
  lastSyncedAt: Date | null;
  /** The feed is complete from this day to the last sync. `null` before the first sync. */
  backfillDate: CalendarDate | null;
  /** Whether the latest attempt failed. */
  hasFailed: boolean;
};

/** Publication days from `startDate` to the day before `endDate`, or without an upper bound. */
export type SyncWindow = { startDate: CalendarDate; endDate: CalendarDate | null };

export function getRetentionStartDate(today: CalendarDate): CalendarDate {
  return toCalendarDate(subMonths(toLocalInstant(today), RETENTION_MONTH_COUNT));
}

export function getRecentStartDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -RECENT_DAY_COUNT);
}

/** Newest first. */
function splitIntoWindows(startDate: CalendarDate, endDate: CalendarDate): SyncWindow[] {
  if (endDate <= startDate) return [];
  const boundaryDate = addCalendarDays(endDate, -WINDOW_DAY_COUNT);
  const window = { startDate: boundaryDate > startDate ? boundaryDate : startDate, endDate };
  return [window, ...splitIntoWindows(startDate, boundaryDate)];
}

/** `min(today − 45 days, lastSyncedAt − 30 days)`, within the retention period. */
function getOverlapStartDate(lastSyncedAt: Date | null, today: CalendarDate): CalendarDate {
  const recentDate = getRecentStartDate(today);
  if (lastSyncedAt === null) return recentDate;
  const overlapDate = addCalendarDays(toCalendarDate(lastSyncedAt), -OVERLAP_DAY_COUNT);
  if (overlapDate > recentDate) return recentDate;
  const retentionDate = getRetentionStartDate(today);
  return overlapDate > retentionDate ? overlapDate : retentionDate;
}

/** The windows of every sync, newest first. The first has no end, since dates can be ahead. */
export function listRecentWindows(lastSyncedAt: Date | null, today: CalendarDate): SyncWindow[] {
  const boundaryDate = addCalendarDays(today, -WINDOW_DAY_COUNT);
  return [
    { startDate: boundaryDate, endDate: null },
    ...splitIntoWindows(getOverlapStartDate(lastSyncedAt, today), boundaryDate),
  ];
}

export function listBackfillWindows(backfillDate: CalendarDate, today: CalendarDate): SyncWindow[] {
  return splitIntoWindows(getRetentionStartDate(today), backfillDate);
}

/** From 0 to 1, where 1 means that the backfill is complete. */
export function getBackfillProgress(
  { backfillDate }: RecallSyncState,
  today: CalendarDate,
): number {
  if (backfillDate === null) return 0;
  const totalDayCount = countDaysBetween(getRetentionStartDate(today), today);
  return Math.min(1, Math.max(0, countDaysBetween(backfillDate, today) / totalDayCount));
}

/** A sync time in the future comes from a wrong clock and proves nothing. */
function hasAgeOutside({ lastSyncedAt }: RecallSyncState, now: Date, maxAgeMs: number): boolean {
  if (lastSyncedAt === null) return true;
  const ageMs = now.getTime() - lastSyncedAt.getTime();
  return ageMs < 0 || ageMs >= maxAgeMs;
}

export function isSyncDue(state: RecallSyncState, now: Date): boolean {
  return hasAgeOutside(state, now, SYNC_INTERVAL_MS);
}

/** The most serious reason why finding no recall proves less than usual, or `current`. */
export type FeedStatus = "missing" | "stale" | "incomplete" | "current";

export function getFeedStatus(state: RecallSyncState, now: Date): FeedStatus {
  if (state.lastSyncedAt === null) return "missing";
  if (hasAgeOutside(state, now, STALE_AGE_MS)) return "stale";
  return getBackfillProgress(state, toCalendarDate(now)) < 1 ? "incomplete" : "current";
}
