import { HOUR_MS } from '@wardline/protocol';

const MAX_HOURLY_RESPONSE_COUNT = 6;

/** `responseTimes` are those of this device's latest responses in one conversation, oldest first. */
export const getNextResponseTime = (responseTimes: readonly number[]) =>
  (responseTimes.at(-MAX_HOURLY_RESPONSE_COUNT) ?? -Infinity) + HOUR_MS;

export const addResponseTime = (
  responseTimes: readonly number[],
  nowMs: number,
) => [...responseTimes, nowMs].slice(-MAX_HOURLY_RESPONSE_COUNT);
