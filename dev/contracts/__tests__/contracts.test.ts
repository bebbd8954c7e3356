import { startTestServer } from '../../../test/support/testServer';
import {
  createMemoryPlatform,
  type MemoryPlatform,
} from '../../standIns/createMemoryPlatform';
import { createNobleCryptoProvider } from '../../standIns/createNobleCryptoProvider';
import { CONTRACTS, type ContractDriver } from '..';
import { assertEqual, assertFailure, assertTrue } from '../assertions';
import { createQuadrantImage } from '../testImages';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.close());

function createStandInDriver(platform: MemoryPlatform): ContractDriver {
  return {
    confirmSharedText: async text =>
      platform.shareSheet.sharedTexts.includes(text),
    prepareShareSheet: async isCompleted =>
      platform.shareSheet.setCancelling(!isCompleted),
    confirmSharedPdf: async () => platform.shareSheet.sharedPdfs.length === 1,
    confirmCopiedText: async text =>
      platform.clipboard.copiedTexts.includes(text),
    confirmOpenedUrl: async url => platform.links.openedUrls.includes(url),
    openAppLink: async url => platform.incomingLinks.openLink(url),
    confirmFeedback: async kind =>
      platform.haptics.feedbackKinds.includes(kind),
    confirmScreenAwake: async () => platform.screenWakeLock.isHeld(),
    confirmCaptureBlocked: async () =>
      platform.screenCaptureGuard.getBlockCount() > 0,
    async preparePdfSelection(isSelected) {
      platform.documentPicker.setNextSelection(
        isSelected
          ? new File(['%PDF-1.7 %%EOF'], 'report.pdf', {
              type: 'application/pdf',
            })
          : null,
      );
    },
    async preparePhotoSelection(photoCount) {
      const jpeg = await platform.imageCodec.encodeJpeg(
        createQuadrantImage(64, 32),
        90,
      );
      platform.photoPicker.setNextSelection(Array(photoCount).fill(jpeg));
    },
    prepareBiometricPrompt: async isAccepted =>
      platform.biometricStorage.setPromptAccepted(isAccepted),
    cycleAppState: async () =>
      ['inactive', 'background', 'active'].forEach(
        platform.appLifecycle.setState,
      ),
    cycleNetwork: async () =>
      [false, true].forEach(platform.networkMonitor.setOnline),
    changeTimeSettings: async settings =>
      platform.deviceInfo.setTimeSettings(settings),
    // The stand-in accepts its own prompt.
    grantExemption: async () => {},
    confirmSound: async channel =>
      platform.systemNotifications.getState().playedSounds.at(-1) === channel,
    confirmBadgeCount: async count =>
      platform.systemNotifications.getState().badgeCount === count,
    confirmDueNotification: async id =>
      platform.systemNotifications
        .listDueNotifications()
        .some(notification => notification.id === id),
    tapNotification: async id =>
      platform.systemNotifications.tapNotification(id),
    silenceReminder: platform.systemNotifications.stopReminder,
  };
}

describe.each([
  ...Object.entries(CONTRACTS).map(([name, contract]) => ({
    name,
    contract,
    overrides: {},
  })),
  {
    name: 'noble crypto',
    contract: CONTRACTS.crypto,
    overrides: { crypto: createNobleCryptoProvider() },
  },
])('$name contract', ({ contract, overrides }) => {
  test.each(contract.map(({ title, run }) => [title, run]))(
    '%s',
    async (_title, run) => {
      const platform = createMemoryPlatform(overrides);
      platform.systemNotifications.updateState({
        restrictions: ['battery_restricted'],
      });
      await run({
        ...platform,
        serverUrl: server.url,
        driver: createStandInDriver(platform),
      });
    },
  );
});

test('the assertions of the suites can fail', async () => {
  expect(() => assertEqual(Uint8Array.of(1), Uint8Array.of(2))).toThrow(
    'expected="0x02" actual="0x01"',
  );
  expect(() => assertEqual(null, undefined)).toThrow('mismatch');
  expect(() => assertTrue(false, 'condition')).toThrow('condition');
  await expect(assertFailure(() => 1, 'operation')).rejects.toThrow(
    'operation',
  );
});
