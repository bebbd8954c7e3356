import { PDFDocument } from '@cantoo/pdf-lib';
import { APP_JOIN_URL } from '@wardline/protocol';
import type { AppLifecycleState } from '../../src/platform';
import { assertEqual, assertTrue } from './assertions';
import type { Contract } from './contract';

const SAMPLE_TEXT = 'Wardline self-test';

export const clockContract: Contract = [
  {
    title: 'fires timers in order, except a cancelled one, while time advances',
    async run({ clock }) {
      const startTimeMs = clock.getMonotonicTimeMs();
      const delaysMs: number[] = [];
      const startTimer = (delayMs: number) =>
        clock.startTimer(() => delaysMs.push(delayMs), delayMs);
      startTimer(0);
      startTimer(10)();
      startTimer(20);
      await new Promise<void>(resolve => clock.startTimer(resolve, 60));
      assertEqual(delaysMs, [0, 20]);
      assertTrue(
        clock.getMonotonicTimeMs() > startTimeMs,
        'monotonic time advanced',
      );
      assertTrue(
        Math.abs(clock.getWallTimeMs() - Date.now()) < 60_000,
        'wall time is in milliseconds since the epoch',
      );
    },
  },
  {
    title: 'yields to a later task, not to a microtask',
    async run({ clock }) {
      let hasResumed = false;
      const resumption = clock.yieldToEventLoop().then(() => {
        hasResumed = true;
      });
      for (let index = 0; index < 100; index += 1) {
        await Promise.resolve();
      }
      assertEqual(hasResumed, false, 'hasResumed');
      await resumption;
    },
  },
];

export const appLifecycleContract: Contract = [
  {
    title: 'reports the move to the background and back',
    isInteractive: true,
    async run({ appLifecycle, driver }) {
      const states: AppLifecycleState[] = [];
      const unsubscribe = appLifecycle.addListener(state => states.push(state));
      await driver.cycleAppState();
      unsubscribe();
      assertEqual(
        states.filter(state => state !== 'inactive'),
        ['background', 'active'],
      );
      assertEqual(appLifecycle.getState(), 'active');
    },
  },
];

export const screenWakeLockContract: Contract = [
  {
    title: 'keeps the screen on until every caller has released it',
    isInteractive: true,
    async run({ screenWakeLock, driver }) {
      const releaseFirst = screenWakeLock.keepAwake();
      const releaseSecond = screenWakeLock.keepAwake();
      releaseFirst();
      releaseFirst();
      const wasAwake = await driver.confirmScreenAwake();
      releaseSecond();
      assertEqual([wasAwake, await driver.confirmScreenAwake()], [true, false]);
    },
  },
];

export const screenCaptureGuardContract: Contract = [
  {
    title: 'blocks capture until every caller has released it',
    isInteractive: true,
    async run({ screenCaptureGuard, driver }) {
      const releaseFirst = screenCaptureGuard.blockCapture();
      const releaseSecond = screenCaptureGuard.blockCapture();
      releaseFirst();
      releaseFirst();
      const wasBlocked = await driver.confirmCaptureBlocked();
      releaseSecond();
      assertEqual(
        [wasBlocked, await driver.confirmCaptureBlocked()],
        [true, false],
      );
    },
  },
];

export const shareSheetContract: Contract = [
  {
    title: 'offers the text and resolves when dismissed',
    isInteractive: true,
    async run({ shareSheet, driver }) {
      await shareSheet.shareText(SAMPLE_TEXT);
      assertTrue(
        await driver.confirmSharedText(SAMPLE_TEXT),
        'the text was offered',
      );
    },
  },
  {
    title: 'offers a PDF and reports whether a destination was chosen',
    isInteractive: true,
    async run({ shareSheet, plaintextCache, driver }) {
      const document = await PDFDocument.create();
      const path = await plaintextCache.createFile('contract.pdf');
      try {
        await plaintextCache.appendBytes(path, await document.save());
        await driver.prepareShareSheet(false);
        assertEqual(await shareSheet.sharePdf(path), 'cancelled');
        await driver.prepareShareSheet(true);
        assertEqual(await shareSheet.sharePdf(path), 'shared');
        assertTrue(await driver.confirmSharedPdf(), 'the PDF was received');
      } finally {
        await plaintextCache.deleteFile(path);
      }
    },
  },
];

export const clipboardContract: Contract = [
  {
    title: 'copies text as sensitive',
    isInteractive: true,
    async run({ clipboard, driver }) {
      clipboard.copyText(SAMPLE_TEXT);
      assertTrue(
        await driver.confirmCopiedText(SAMPLE_TEXT),
        'the clipboard holds the text',
      );
    },
  },
];

export const hapticsContract: Contract = [
  {
    title: 'triggers feedback',
    isInteractive: true,
    async run({ haptics, driver }) {
      haptics.triggerFeedback('error');
      assertTrue(
        await driver.confirmFeedback('error'),
        'feedback was triggered',
      );
    },
  },
];

export const linksContract: Contract = [
  {
    title: 'opens a URL',
    isInteractive: true,
    async run({ links, serverUrl, driver }) {
      const url = `${serverUrl}/health`;
      await links.openUrl(url);
      assertTrue(await driver.confirmOpenedUrl(url), 'the URL was opened');
    },
  },
];

export const incomingLinksContract: Contract = [
  {
    title: 'passes a link with its fragment to current listeners only',
    isInteractive: true,
    async run({ incomingLinks, driver }) {
      const url = `${APP_JOIN_URL}#SELF-TEST`;
      const receivedUrls: string[] = [];
      incomingLinks.addListener(received => receivedUrls.push(received))();
      const unsubscribe = incomingLinks.addListener(received =>
        receivedUrls.push(received),
      );
      await driver.openAppLink(url);
      unsubscribe();
      assertEqual(receivedUrls, [url]);
      assertTrue(
        (await incomingLinks.getLaunchUrl()) !== url,
        'the link is not reported as the launch URL',
      );
    },
  },
];

export const deviceInfoContract: Contract = [
  {
    title: 'lists at least one preferred language, as BCP 47 tags',
    run({ deviceInfo }) {
      const tags = deviceInfo.listLanguageTags();
      assertTrue(
        tags.length > 0 && tags.every(tag => /^[a-z]{2,3}(-|$)/.test(tag)),
        `tags=${tags.join()} each start with a language code`,
      );
    },
  },
  {
    title: 'returns a name, a version and a locale that Intl supports',
    async run({ deviceInfo }) {
      const version = deviceInfo.getAppVersion();
      const locale = deviceInfo.getLocale();
      assertTrue(
        (await deviceInfo.getDeviceName()) !== '',
        'the device name is not empty',
      );
      assertTrue(
        /^\d+\.\d+\.\d+$/.test(version),
        `version=${version} has three numbers`,
      );
      assertTrue(
        Intl.DateTimeFormat.supportedLocalesOf(locale).length === 1,
        `locale=${locale} is supported`,
      );
    },
  },
  {
    title: 'follows changes of the time zone and the 24-hour setting',
    isInteractive: true,
    async run({ deviceInfo, driver }) {
      for (const settings of [
        { timeZone: 'Asia/Tokyo', is24HourClock: false },
        { timeZone: 'Europe/London', is24HourClock: true },
      ]) {
        await driver.changeTimeSettings(settings);
        assertEqual(deviceInfo.getTimeSettings(), settings);
      }
    },
  },
];

export const crashReporterContract: Contract = [
  {
    title: 'does not inspect an error while reporting is disabled',
    run({ crashReporter }) {
      let readCount = 0;
      const error = new Proxy(new Error(), { get: () => (readCount += 1) });
      crashReporter.reportError(error);
      crashReporter.setEnabled(true);
      crashReporter.setEnabled(false);
      crashReporter.reportError(error);
      assertEqual(readCount, 0, 'readCount');
    },
  },
];
