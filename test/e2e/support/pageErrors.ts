import type { BrowserContext } from '@playwright/test';

/**
 * Chromium itself logs these for a failed request or a lost connection, which the app handles. Status 500 still counts.
 */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource: (?!.*status of 500)|WebSocket connection to )/;

/** Appends the uncaught exceptions and console errors of every page in `context` to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', webError => {
    const error = webError.error();
    errors.push(error.stack || error.message);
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
