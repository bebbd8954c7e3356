import type { Page } from '@playwright/test';
import {
  DEV_PIN,
  expect,
  expectAccessible,
  generatePhoneNumber,
  test,
} from './support';
import { spawnEntryPoint } from './support/entryPoint';

const LAST_DEMO_MESSAGE = 'Call me sooner if his pressure drops.';

function getFramedPhone(page: Page, title: string) {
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
  await expect(page.getByText(`The demo PIN is ${DEV_PIN}`)).toBeVisible({
    timeout: 90_000,
  });
  return [getFramedPhone(page, 'Phone A'), getFramedPhone(page, 'Phone B')];
}

test.describe('control page', () => {
  // An emulated colour scheme would override that of each frame.
  test.use({
    serverOptions: {},
    colorScheme: null,
    viewport: { width: 1540, height: 900 },
  });

  test('shows delivered codes and stored ciphertext beside two signed-in phones', async ({
    page,
    server,
    createClinician,
  }) => {
    const [phoneA, phoneB] = await openControlPage(page);
    await phoneA.signIn('Amara Okafor');
    await phoneB.signIn('Tomás Lindqvist');
    expect([await phoneA.isLocked(), await phoneB.isLocked()]).toEqual([
      false,
      false,
    ]);
    await expect(phoneA.controls).toContainText(/Photos in gallery\s*3/);

    const phone = generatePhoneNumber();
    await createClinician('Noor Example', { phone });
    await expect(
      page.getByRole('listitem').filter({ hasText: phone }),
    ).toContainText(server.codeDelivery.deliveredCodes.at(-1)!.code);
    const { rows } = await server.context.pool.query(
      'select ciphertext from messages order by sent_at desc limit 1',
    );
    await expect(
      page.getByRole('region', { name: 'Stored ciphertext' }),
    ).toContainText(rows[0].ciphertext.toString('base64'));
    await expect(phoneA.screen.getByText(LAST_DEMO_MESSAGE)).toBeVisible();
    await expect(phoneB.screen.getByText(LAST_DEMO_MESSAGE)).toBeVisible();
    await expectAccessible(page);
  });

  test('device controls act on their own frame only', async ({ page }) => {
    const [phoneA, phoneB] = await openControlPage(page);
    await phoneA.signIn('Amara Okafor');
    await phoneB.signIn('Priya Raman');

    const isDark = () => matchMedia('(prefers-color-scheme: dark)').matches;
    await phoneA.pressControl('Dark mode');
    await expect.poll(() => phoneA.evaluateInFrame(isDark)).toBe(true);
    expect(await phoneB.evaluateInFrame(isDark)).toBe(false);

    await expect.poll(phoneA.isConnected).toBe(true);
    await phoneA.pressControl('Offline');
    await expect.poll(phoneA.isConnected).toBe(false);
    await expect.poll(phoneB.isConnected).toBe(true);
    await phoneA.pressControl('Offline');
    await expect.poll(phoneA.isConnected).toBe(true);

    await phoneA.evaluateInFrame(() => {
      const { pushChannel, shareSheet } = window.wardline!.platform;
      pushChannel.onWake(() => shareSheet.shareText('Wake received'));
    });
    await phoneA.pressControl('Fire a wake');
    await expect(phoneA.controls).toContainText(/Last shared\s*Wake received/);

    await phoneA.pressControl('Background for');
    await expect.poll(phoneA.isLocked).toBe(true);
    expect(await phoneB.isLocked()).toBe(false);
    await phoneB.pressControl('Restart');
    await expect.poll(phoneB.isLocked).toBe(true);
  });

  test('a demo clinician can move to the other frame, and sign in again after signing out', async ({
    page,
  }) => {
    const [phoneA, phoneB] = await openControlPage(page);
    await phoneA.signIn('Amara Okafor');
    const { userId } = (await phoneA.getAccount())!;
    await phoneB.signIn('Amara Okafor');
    expect(await phoneB.getAccount()).toMatchObject({ userId });
    await expect(
      phoneA.controls.getByRole('button', {
        name: 'Own number',
        pressed: true,
      }),
    ).toBeVisible();

    await phoneA.signIn('Priya Raman');
    await phoneB.evaluateInFrame(() =>
      window.wardline!.services.sessionManager.signOut('signed_out'),
    );
    expect(await phoneB.getAccount()).toBeUndefined();
    await phoneB.signIn('Amara Okafor');
    await expect.poll(phoneB.isConnected).toBe(true);
    await expect.poll(phoneA.isConnected).toBe(true);
    expect(await phoneA.listContactIds()).toContain(
      (await phoneB.getAccount())!.userId,
    );
  });
});

test.describe('device page', () => {
  test('a large store and a write just before a reload persist, for that device name only', async ({
    createPhone,
  }) => {
    const { page } = await createPhone('first');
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

  test('the picker returns gallery pictures, local files or a preset selection', async ({
    createPhone,
  }) => {
    const phone = await createPhone('picker');
    const pickImageSizes = () =>
      phone.page.evaluate(async () => {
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
    await phone.getButton('ECG strip').click();
    await phone.getButton('Lower leg radiograph').click();
    await phone.getButton('Add').click();
    expect(await gallerySizes).toEqual(['600x400', '450x600']);

    const fileSizes = pickImageSizes();
    await phone.page.getByLabel('Files on this computer').setInputFiles({
      name: 'note.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('text'),
    });
    expect(await fileSizes).toEqual(['4 invalid bytes']);

    await phone.setPickedFiles([Buffer.from('preset')]);
    expect(await pickImageSizes()).toEqual(['6 invalid bytes']);
    await phone.setPermission('photoPicker', 'denied');
    expect(await pickImageSizes()).toBe('denied');
  });

  test('a device moved from Node keeps its account, and stays offline across a restart', async ({
    createClinician,
    openPhone,
  }) => {
    const device = await createClinician('Noor Example');
    const phone = await openPhone(device);
    const readState = () =>
      phone.page.evaluate(() => {
        const { services, platform } = window.wardline!;
        return {
          userId: services.sessionManager.getSession()?.userId,
          isLocked: services.appStore.getState().lock.isLocked,
          isOnline: platform.networkMonitor.isOnline(),
        };
      });
    expect(await readState()).toEqual({
      userId: device.userId,
      isLocked: false,
      isOnline: true,
    });

    await phone.setOnline(false);
    await phone.restart();
    expect(await readState()).toEqual({
      userId: device.userId,
      isLocked: true,
      isOnline: false,
    });
  });
});

test('the harness reports page errors and accessibility violations', async ({
  createPhone,
  pageErrors,
}) => {
  const { page } = await createPhone('faulty');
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
