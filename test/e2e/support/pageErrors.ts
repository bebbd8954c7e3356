import type { BrowserContext } from '@playwright/test';

/**
 * Chromium itself logs these for a failed request or a lost connection, which the app handles. Status 500 still counts.
 */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource: (?!.*status of 500)|WebSocket connection to )/;

/**
 * react-native-web calls `onLayout` from a timer, also for a row that FlashList has dropped since. Nothing depends on
 * that call. The same error during a render reaches the error boundary, which logs a console error.
 */
const STALE_LAYOUT_MESSAGE = 'index out of bounds, not enough layouts';

/** Appends the uncaught exceptions and console errors of every page in `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError => {
    const error = webError.error();
    if (error.message !== STALE_LAYOUT_MESSAGE) {
      errors.push(error.stack || error.message);
    }
  });
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}
