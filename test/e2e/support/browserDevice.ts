import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import type {} from '../../../dev/browser/deviceHandle';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import type { StorageSnapshot } from '../../../dev/standIns/memoryDisk';
import type {
  AppLifecycleState,
  PermissionStatus,
} from '../../../src/platform';
import { performLongPress, performSwipe } from './gestures';

/**
 * One device in a browser page. Drive its screens through `page`. For a control that is missing here, use
 * `page.evaluate(() => window.wardline!.platform…)`; `window.wardline.services` is there too.
 */
export class BrowserDevice {
  readonly swipe = performSwipe;
  readonly longPress = performLongPress;

  constructor(readonly page: Page) {}

  /** Loads `deviceUrl`, with `snapshot` as the device's storage when given. */
  async loadApp(deviceUrl: URL, snapshot?: StorageSnapshot) {
    if (snapshot) {
      const snapshotUrl = new URL(`/${randomUUID()}.json`, deviceUrl).href;
      deviceUrl.searchParams.set('snapshotUrl', snapshotUrl);
      await this.page.route(snapshotUrl, route =>
        route.fulfill({ json: snapshot }),
      );
    }
    await this.page.goto(deviceUrl.href);
    await this.waitUntilStarted();
  }

  private async waitUntilStarted() {
    // An exception while the bundle loads would otherwise be reported only after a timeout.
    expect(await this.page.pageErrors()).toEqual([]);
    await this.page.waitForFunction(() => window.wardline !== undefined);
  }

  /** The button whose whole accessible name is `name`. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Like `page.getByText`, but ignores screens that the navigator has hidden. */
  getVisibleText(
    text: string | RegExp,
    options?: { exact?: boolean },
  ): Locator {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  /** Presses the digits on the PIN keypad. */
  async enterPinCode(pinCode = DEV_PIN_CODE) {
    for (const digit of pinCode) {
      await this.getButton(digit).click();
    }
  }

  /** A cold start on the same storage, which ends on Lock. The network state is kept; clock offsets and permissions are reset. */
  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate(
      value => window.wardline!.platform.networkMonitor.setOnline(value),
      isOnline,
    );
  }

  setLifecycleState(state: AppLifecycleState) {
    return this.page.evaluate(
      value => window.wardline!.platform.appLifecycle.setState(value),
      state,
    );
  }

  /** Leaves the app, advances its clock by `durationMs` and returns to it. */
  async simulateBackgroundInterval(durationMs: number) {
    await this.page.evaluate(() => window.wardline!.setBackgrounded(true));
    await this.advanceClock(durationMs);
    await this.page.evaluate(() => window.wardline!.setBackgrounded(false));
  }

  /** Advances this device's `Platform.clock`, and neither the server's clock nor animations. */
  advanceClock(durationMs: number) {
    return this.page.evaluate(
      value => window.wardline!.platform.clock.advanceTime(value),
      durationMs,
    );
  }

  /** Like `advanceClock`, for a user who then continues: enters the PIN if the idle lock engages in the foreground. */
  advanceTime(durationMs: number) {
    return this.page.evaluate(
      async input => {
        const { platform, services } = window.wardline!;
        const { isLocked, isCovered } = services.appStore.getState().lock;
        platform.clock.advanceTime(input.durationMs);
        if (
          !isLocked &&
          !isCovered &&
          services.appStore.getState().lock.isLocked
        ) {
          await services.appLock.unlockWithPinCode(input.pinCode);
        }
      },
      { durationMs, pinCode: DEV_PIN_CODE },
    );
  }

  shiftWallTime(offsetMs: number) {
    return this.page.evaluate(
      value => window.wardline!.platform.clock.shiftWallTime(value),
      offsetMs,
    );
  }

  fireWake(conversationId: string) {
    return this.page.evaluate(
      value => window.wardline!.platform.pushChannel.fireWake(value),
      conversationId,
    );
  }

  setPermission(
    member: 'camera' | 'photoPicker' | 'audioRecorder',
    status: PermissionStatus,
  ) {
    return this.page.evaluate(
      input =>
        window.wardline!.platform[input.member].setPermission(input.status),
      { member, status },
    );
  }

  /** Call before opening the picker, which then returns `files` without showing the gallery. An empty list cancels it. */
  setPickedFiles(files: readonly Uint8Array[]) {
    return this.page.evaluate(
      value => window.wardline!.platform.photoPicker.setNextSelection(value),
      files.map(file => new Uint8Array(file)),
    );
  }

  getGalleryCount() {
    return this.page.evaluate(() => window.wardline!.getGalleryCount());
  }

  isCaptureBlocked() {
    return this.page.evaluate(
      () => window.wardline!.platform.screenCaptureGuard.getBlockCount() > 0,
    );
  }

  getSharedTexts() {
    return this.page.evaluate(
      () => window.wardline!.platform.shareSheet.sharedTexts,
    );
  }

  getCopiedTexts() {
    return this.page.evaluate(
      () => window.wardline!.platform.clipboard.copiedTexts,
    );
  }

  /** A link to the system's settings is listed as `app-settings:`. */
  getOpenedUrls() {
    return this.page.evaluate(() => window.wardline!.platform.links.openedUrls);
  }

  /** Every keychain item, store record and file. */
  async dumpStorage() {
    const snapshot = await this.page.evaluate(() =>
      window.wardline!.platform.disk.exportSnapshot(),
    );
    return snapshot.map(entry => ({
      ...entry,
      value: Buffer.from(entry.value, 'base64'),
    }));
  }
}
