import type { BrowserDevice } from './browserDevice';

/** Resolves to a function that reads the number of presses since this call. */
export async function startCountingTaps({ page }: BrowserDevice) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}
