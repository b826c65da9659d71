const TICK_INTERVAL_MS = 30 * 60_000;

/** Returns the position of `instant` in `timeline`, from 0 to 100 if it is inside. */
export function calculateOffsetPct(timeline, instant) {
  const startMs = Date.parse(timeline.starts_at);
  return (100 * (new Date(instant) - startMs)) / (Date.parse(timeline.ends_at) - startMs);
}

/** Returns the CSS position of the part of `period` that is inside `timeline`. */
export function calculateBarStyle(timeline, period) {
  const leftPct = Math.max(0, calculateOffsetPct(timeline, period.starts_at));
  const rightPct = Math.min(100, calculateOffsetPct(timeline, period.ends_at));
  return { left: `${leftPct}%`, width: `${Math.max(0, rightPct - leftPct)}%` };
}

export function listTicks(timeline) {
  const startMs = Date.parse(timeline.starts_at);
  const length = (Date.parse(timeline.ends_at) - startMs) / TICK_INTERVAL_MS + 1;
  return Array.from({ length }, (_, index) => new Date(startMs + index * TICK_INTERVAL_MS));
}
