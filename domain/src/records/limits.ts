/** Rules have no loops and allow 1,000 expressions a write, so `records.rules` checks this many. */
export const MAX_CELLS_PER_WRITE = 10;

export const MAX_RECORDS_PER_COMMIT = 100;

/** How far `editedAt` may lie ahead of the database's clock; `records.rules` has the same value. */
export const MAX_CLOCK_SKEW_MS = 10_000;

export const MAX_PERIODS_PER_DAY = 10;
