// Regenerates docs/images/ from the demo data, on a temporary database: npm run screenshots
import { MINUTE_MS } from '@wardline/protocol';
import { BrowserDevice } from '../../test/e2e/support/browserDevice';
import { startBrowser } from '../../test/e2e/support/startBrowser';
import {
  runWithCleanup,
  startTemporaryServer,
} from '../../test/support/runWithCleanup';
import { createDemoAccounts } from '../demo/demoAccounts';
import { DEV_PIN_CODE } from '../headless/headlessDevice';
import { captureScreens } from './captureScreens';

/** Matches the time in the page's status bar. */
const CAPTURE_TIME_MS = new Date().setUTCHours(9, 41, 0, 0);
const DEMO_START_TIME_MS = CAPTURE_TIME_MS - 73 * MINUTE_MS;
const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

/** The server's clock advances with each stored message, so that timestamps do not depend on the machine's speed. */
async function startDemoServer(resources: AsyncDisposableStack) {
  let counters = { messageCount: 0 };
  const server = await startTemporaryServer(resources, {
    clock: {
      getWallTimeMs: () =>
        Math.min(
          DEMO_START_TIME_MS + counters.messageCount * MESSAGE_INTERVAL_MS,
          CAPTURE_TIME_MS,
        ),
    },
  });
  counters = server.relay.counters;
  return server;
}

runWithCleanup(async resources => {
  const server = await startDemoServer(resources);
  const { snapshot } = await createDemoAccounts(server).claimDevice('amara');
  const { browser, pageUrl } = await startBrowser(resources, server.url);
  const page = await browser.newPage({
    viewport: { width: 430, height: 932 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  await page.clock.setSystemTime(CAPTURE_TIME_MS);
  const device = new BrowserDevice(page);
  await device.loadApp(
    new URL(`/device.html?storage=memory&pin=${DEV_PIN_CODE}`, pageUrl),
    snapshot,
  );
  await captureScreens(device);
});
