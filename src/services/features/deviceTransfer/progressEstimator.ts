import { SECOND_MS, type Transfer } from '@wardline/protocol';

const RATE_WINDOW_MS = 30 * SECOND_MS;
const MIN_RATE_INTERVAL_MS = 2 * SECOND_MS;
/** The total is an estimate, so only the commit completes a transfer. */
const MAX_FRACTION = 0.99;

type ByteCounts = Pick<
  Transfer,
  'expectedByteCount' | 'storedByteCount' | 'uploadedByteCount'
>;

/** Uploading and downloading each count as half. `remainingMs` follows the recent rate, and is null without one. */
export function createProgressEstimator() {
  let samples: { timeMs: number; fraction: number }[] = [];

  return (
    { expectedByteCount, uploadedByteCount, storedByteCount }: ByteCounts,
    timeMs: number,
  ) => {
    const fraction = Math.min(
      MAX_FRACTION,
      (uploadedByteCount + storedByteCount) /
        (2 * Math.max(1, expectedByteCount, uploadedByteCount)),
    );
    if (fraction !== samples.at(-1)?.fraction) {
      // The previous sample always stays, because one part can take longer than the window.
      samples = samples.filter(
        (sample, index) =>
          timeMs - sample.timeMs <= RATE_WINDOW_MS ||
          index === samples.length - 1,
      );
      samples.push({ timeMs, fraction });
    }
    const [first = { timeMs, fraction }] = samples;
    const intervalMs = (samples.at(-1) ?? first).timeMs - first.timeMs;
    return {
      fraction,
      remainingMs:
        intervalMs >= MIN_RATE_INTERVAL_MS && fraction > first.fraction
          ? (intervalMs * (1 - fraction)) / (fraction - first.fraction)
          : null,
    };
  };
}
