import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls until `readValue` gives a truthy value, and returns it. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  timeoutMs = 60_000,
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  do {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadlineMs);
  throw new Error(
    `condition not met: timeoutMs=${timeoutMs} condition=${readValue}`,
  );
}
