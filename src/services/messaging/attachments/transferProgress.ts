import type { ChangeTracker } from '../../infrastructure/runtime/changeTracker';

/** Limits how often a transfer renders its progress ring. */
const PROGRESS_STEP_COUNT = 20;

/** The fraction completed, from 0 to 1, of each transfer in flight. */
export function createTransferProgress(changeTracker: ChangeTracker) {
  const fractions = changeTracker.createSignal<
    Readonly<Record<string, number>>
  >({});
  const getProgress = (key: string) => fractions.get()[key] ?? null;

  return {
    getProgress,

    setProgress(key: string, fraction: number): void {
      const roundedFraction =
        Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
      if (getProgress(key) !== roundedFraction) {
        fractions.set({ ...fractions.get(), [key]: roundedFraction });
      }
    },

    clearProgress(key: string): void {
      const { [key]: removedFraction, ...otherFractions } = fractions.get();
      if (removedFraction !== undefined) {
        fractions.set(otherFractions);
      }
    },
  };
}
