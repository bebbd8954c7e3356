import { DAY_MS, HOUR_MS } from '@wardline/protocol';

/** How long data is kept after every recipient has it. */
export const GRACE_PERIOD_MS = 72 * HOUR_MS;
export const MAX_RETENTION_MS = 90 * DAY_MS;
/** Applies to partial uploads, and to uploads whose message was never sent. */
export const UNSENT_UPLOAD_RETENTION_MS = 7 * DAY_MS;
