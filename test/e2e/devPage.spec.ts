import type { Page } from '@playwright/test';
import {
  DEV_PIN_CODE,
  expect,
  expectAccessible,
  generatePhoneNumber,
  test,
} from './support';
import { spawnEntryPoint } from './support/entryPoint';

const LAST_DEMO_MESSAGE = 'Call me sooner if his pressure drops.';

function getFramedDevice(page: Page, title: string) {
  const controls = page.getByRole('region', { name: title });
  const screen = page.getByTitle(title).contentFrame();
  const pressControl = (name: string) =>
    controls.getByRole('button', { name }).click();
  /** Resolves to undefined while the frame is loading. */
  const evaluateInFrame = <Result>(readValue: () => Result) =>
    screen
      .locator('body')
      .evaluate(readValue)
      .catch(() => undefined);
  const getAccount = () =>
    evaluateInFrame(() =>
      window
        .wardline!.services.sessionManager.getSession()
        ?.profiles.getAccount(),
    );
  return {
    controls,
    screen,
    pressControl,
    evaluateInFrame,
    getAccount,
    isLocked: () =>
      evaluateInFrame(
        () => window.wardline!.services.appStore.getState().lock.isLocked,
      ),
    isConnected: () =>
      evaluateInFrame(() =>
        window
          .wardline!.services.sessionManager.getSession()
          ?.socket.isConnected(),
      ),
    listContactIds: () =>
      evaluateInFrame(() =>
        window
          .wardline!.services.sessionManager.getSession()!
          .contacts.listContacts()
          .map(contact => contact.profile.userId),
      ),
    async signIn(fullName: string) {
      await pressControl(`Sign in as ${fullName}`);
      await expect
        .poll(async () => (await getAccount())?.profile?.fullName, {
          timeout: 90_000,
        })
        .toBe(fullName);
    },
  };
}

async function openControlPage(page: Page) {
  await page.goto('/');
  await expect(page.getByText(`The demo PIN is ${DEV_PIN_CODE}`)).toBeVisible({
    timeout: 90_000,
  });
  return [getFramedDevice(page, 'Phone A'), getFramedDevice(page, 'Phone B')];
}

test.describe('control page', () => {
  // An emulated colour scheme would override that of each frame.
  test.use({
    serverOptions: {},
    colorScheme: null,
    viewport: { width: 1540, height: 900 },
  });

  test('shows delivered codes and stored ciphertext beside two signed-in devices', async ({
    page,
    server,
    createClinician,
  }) => {
    const [deviceA, deviceB] = await openControlPage(page);
    await deviceA.signIn('Amara Okafor');
    await deviceB.signIn('Tomás Lindqvist');
    expect([await deviceA.isLocked(), await deviceB.isLocked()]).toEqual([
      false,
      false,
    ]);
    await expect(deviceA.controls).toContainText(/Photos in gallery\s*3/);

    const phoneNumber = generatePhoneNumber();
    await createClinician('Noor Example', { phone: phoneNumber });
    await expect(
      page.getByRole('listitem').filter({ hasText: phoneNumber }),
    ).toContainText(server.codeDelivery.deliveredCodes.at(-1)!.code);
    const { rows } = await server.context.pool.query(
      'select ciphertext from messages order by sent_at desc limit 1',
    );
    await expect(
      page.getByRole('region', { name: 'Stored ciphertext' }),
    ).toContainText(rows[0].ciphertext.toString('base64'));
    await expect(deviceA.screen.getByText(LAST_DEMO_MESSAGE)).toBeVisible();
    await expect(deviceB.screen.getByText(LAST_DEMO_MESSAGE)).toBeVisible();
    await expectAccessible(page);
  });

  test('device controls act on their own frame only', async ({ page }) => {
    const [deviceA, deviceB] = await openControlPage(page);
    await deviceA.signIn('Amara Okafor');
    await deviceB.signIn('Priya Raman');

    const isDark = () => matchMedia('(prefers-color-scheme: dark)').matches;
    await deviceA.pressControl('Dark mode');
    await expect.poll(() => deviceA.evaluateInFrame(isDark)).toBe(true);
    expect(await deviceB.evaluateInFrame(isDark)).toBe(false);

    await expect.poll(deviceA.isConnected).toBe(true);
    await deviceA.pressControl('Offline');
    await expect.poll(deviceA.isConnected).toBe(false);
    await expect.poll(deviceB.isConnected).toBe(true);
    await deviceA.pressControl('Offline');
    await expect.poll(deviceA.isConnected).toBe(true);

    await deviceA.evaluateInFrame(() => {
      const { pushChannel, shareSheet } = window.wardline!.platform;
      pushChannel.onWake(() => shareSheet.shareText('Wake received'));
    });
    await deviceA.pressControl('Fire a wake');
    await expect(deviceA.controls).toContainText(/Last shared\s*Wake received/);

    await deviceA.pressControl('Background for');
    await expect.poll(deviceA.isLocked).toBe(true);
    expect(await deviceB.isLocked()).toBe(false);
    await deviceB.pressControl('Restart');
    await expect.poll(deviceB.isLocked).toBe(true);
  });

  test('alerts: the shade shows a closed Android phone’s notification and a closed iPhone’s text', async ({
    page,
  }) => {
    const [deviceA, deviceB] = await openControlPage(page);
    await deviceA.signIn('Amara Okafor');
    await deviceB.signIn('Priya Raman');
    const { userId } = (await deviceB.getAccount())!;
    const shade = deviceB.controls.getByRole('list');
    const sendToPriya = (isUrgent: boolean) =>
      deviceA.screen.locator('body').evaluate(
        async (_body, input) => {
          const session =
            window.wardline!.services.sessionManager.getSession()!;
          const conversationId =
            await session.directConversations.openDirectConversation(
              input.userId,
            );
          session.composer.sendText(
            { conversationId, caseId: null },
            'Please review bed 9',
            { isUrgent: input.isUrgent },
          );
        },
        { userId, isUrgent },
      );

    await expect
      .poll(() =>
        deviceB.evaluateInFrame(() =>
          window.wardline!.platform.pushChannel.isConnected(),
        ),
      )
      .toBe(true);
    await deviceB.pressControl('Close as Android');
    await sendToPriya(false);
    await shade
      .getByRole('listitem')
      .filter({ hasText: /new message/i })
      .getByRole('button')
      .click();
    await expect(
      deviceB.screen.getByRole('button', { name: '1', exact: true }),
    ).toBeVisible();

    await deviceB.pressControl('Close as iPhone');
    await expect(deviceB.screen.getByText('Open Wardline')).toBeVisible();
    await sendToPriya(true);
    await expect(shade).toContainText('Text You have an urgent message');
  });

  test('a demo clinician can move to the other frame, and sign in again after signing out', async ({
    page,
  }) => {
    const [deviceA, deviceB] = await openControlPage(page);
    await deviceA.signIn('Amara Okafor');
    const { userId } = (await deviceA.getAccount())!;
    await deviceB.signIn('Amara Okafor');
    expect(await deviceB.getAccount()).toMatchObject({ userId });
    await expect(
      deviceA.controls.getByRole('button', {
        name: 'Own number',
        pressed: true,
      }),
    ).toBeVisible();

    await deviceA.signIn('Priya Raman');
    await deviceB.evaluateInFrame(() =>
      window.wardline!.services.sessionManager.signOut('signed_out'),
    );
    expect(await deviceB.getAccount()).toBeUndefined();
    await deviceB.signIn('Amara Okafor');
    await expect.poll(deviceB.isConnected).toBe(true);
    await expect.poll(deviceA.isConnected).toBe(true);
    expect(await deviceA.listContactIds()).toContain(
      (await deviceB.getAccount())!.userId,
    );
  });
});

test.describe('device page', () => {
  test('a large store and a write just before a reload persist, for that device name only', async ({
    createDevice,
  }) => {
    const { page } = await createDevice('first');
    const readSizes = async () => {
      await page.waitForFunction(() => window.wardline !== undefined);
      return page.evaluate(() =>
        Object.fromEntries(
          window
            .wardline!.platform.disk.listEntries()
            .filter(({ key }) => key.startsWith('test'))
            .map(({ key, value }) => [key, value.length]),
        ),
      );
    };
    await Promise.all([
      page.waitForEvent('load'),
      page.evaluate(async () => {
        const { keyValueStorage, fileStorage } = window.wardline!.platform;
        const store = keyValueStorage.openStore('extra');
        store.set('testLarge', new Uint8Array(8_000_000));
        store.set('testRemoved', new Uint8Array(1));
        // Resolves once all earlier writes are committed.
        await fileStorage.writeFile('file', new Uint8Array(9_000_000));
        window.addEventListener('beforeunload', () => {
          store.set('testLast', new Uint8Array(3));
          store.remove('testRemoved');
        });
        setTimeout(() => location.reload());
      }),
    ]);
    expect(await readSizes()).toEqual({ testLarge: 8_000_000, testLast: 3 });

    await page.goto('/device.html?device=second');
    expect(await readSizes()).toEqual({});
  });

  test('the picker returns gallery images, local files or a preset selection', async ({
    createDevice,
  }) => {
    const device = await createDevice('picker');
    const pickImageSizes = () =>
      device.page.evaluate(async () => {
        const { photoPicker, imageCodec } = window.wardline!.platform;
        const result = await photoPicker.pickPhotos(5);
        return result.status === 'picked'
          ? Promise.all(
              result.files.map(file =>
                imageCodec.decodeImage(file, 600).then(
                  ({ width, height }) => `${width}x${height}`,
                  () => `${file.length} invalid bytes`,
                ),
              ),
            )
          : result.status;
      });

    const gallerySizes = pickImageSizes();
    await device.getButton('ECG strip').click();
    await device.getButton('Lower leg radiograph').click();
    await device.getButton('Add').click();
    expect(await gallerySizes).toEqual(['600x400', '450x600']);

    const fileSizes = pickImageSizes();
    await device.page.getByLabel('Files on this computer').setInputFiles({
      name: 'note.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('text'),
    });
    expect(await fileSizes).toEqual(['4 invalid bytes']);

    await device.setPickedFiles([Buffer.from('preset')]);
    expect(await pickImageSizes()).toEqual(['6 invalid bytes']);
    await device.setPermission('photoPicker', 'denied');
    expect(await pickImageSizes()).toBe('denied');
  });

  test('a device moved from Node keeps its account, and stays offline across a restart', async ({
    createClinician,
    openDevice,
  }) => {
    const headlessDevice = await createClinician('Noor Example');
    const device = await openDevice(headlessDevice);
    const readState = () =>
      device.page.evaluate(() => {
        const { services, platform } = window.wardline!;
        return {
          userId: services.sessionManager.getSession()?.userId,
          isLocked: services.appStore.getState().lock.isLocked,
          isOnline: platform.networkMonitor.isOnline(),
        };
      });
    expect(await readState()).toEqual({
      userId: headlessDevice.userId,
      isLocked: false,
      isOnline: true,
    });

    await device.setOnline(false);
    await device.restart();
    expect(await readState()).toEqual({
      userId: headlessDevice.userId,
      isLocked: true,
      isOnline: false,
    });
  });
});

test('the harness reports page errors and accessibility violations', async ({
  createDevice,
  pageErrors,
}) => {
  const { page } = await createDevice('faulty');
  await page.evaluate(() => {
    document.body.prepend(document.createElement('button'));
    console.error('logged error');
    reportError(new Error('uncaught error'));
  });
  await expect(expectAccessible(page)).rejects.toThrow('dark: button-name');
  expect(pageErrors.splice(0)).toEqual([
    expect.stringContaining('logged error'),
    expect.stringContaining('uncaught error'),
  ]);
});

test.describe('development entry point', () => {
  test('names a busy port in one line', async ({ server }) => {
    const { port } = new URL(server.pageUrl);
    expect(await spawnEntryPoint({ DEV_PORT: port }).exit).toEqual({
      exitCode: 1,
      errorOutput: `Port ${port} is already in use: set DEV_PORT to another port\n`,
    });
  });
});
