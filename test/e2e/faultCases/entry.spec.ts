import { mkdtempDisposable, stat } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Client } from 'pg';
import { createRecordingCodeDelivery } from '../../../dev/server/recordingCodeDelivery';
import { systemClock } from '../../../server/src/runtime/clock';
import { drainJobQueue } from '../../support/drainJobQueue';
import { createTestDatabase } from '../../support/testServer';
import { expect, expectAccessible, test } from '../support';
import { openTab } from '../support/commonSteps';
import { spawnEntryPoint } from '../support/entryPoint';
import {
  getCodeInput,
  getPhoneInput,
  requestCode,
  submitProfile,
} from '../support/registrationSteps';

test('fault cases: a cold start prints each step, ends its first build before the server starts, and serves a working demo', async ({
  page,
}) => {
  test.slow();
  const resources = new AsyncDisposableStack();
  try {
    const database = new Client(resources.use(await createTestDatabase()).url);
    const cache = resources.use(
      await mkdtempDisposable(path.resolve('node_modules/.cache-')),
    );
    const { child, exit } = spawnEntryPoint({
      DEV_PORT: '0',
      DEV_DATABASE_NAME: database.database!,
      DEV_CACHE_DIRECTORY: cache.path,
    });
    resources.defer(async () => {
      await page.close();
      child.kill();
      await exit;
    });
    const lines = [];
    for await (const line of createInterface(child.stdout)) {
      lines.push(line);
      if (line.includes('http://')) {
        break;
      }
    }
    expect(lines).toEqual([
      expect.stringMatching(/^\[1\/4\] .*PostgreSQL/),
      expect.stringMatching(/^\[2\/4\] Building/),
      expect.stringMatching(/^\[3\/4\] .*server/),
      expect.stringMatching(/^\[4\/4\] .*demo/),
      expect.stringContaining('Wardline is running at http://127.0.0.1:'),
    ]);

    const buildResult = await stat(
      path.join(cache.path, 'vite/deps/_metadata.json'),
    );
    await database.connect();
    const { rows } = await database
      .query('select min(timestamp) as started_at from kysely_migration')
      .finally(() => database.end());
    expect(buildResult.mtimeMs).toBeLessThan(Date.parse(rows[0].started_at));

    await page.goto(/http\S+/.exec(lines.at(-1)!)![0], { timeout: 0 });
    await page
      .getByRole('region', { name: 'Phone A' })
      .getByRole('button', { name: 'Sign in as Amara Okafor' })
      .click();
    await expect(
      page
        .getByTitle('Phone A')
        .contentFrame()
        .getByText('Call me sooner if his pressure drops.'),
    ).toBeVisible({ timeout: 120_000 });
  } finally {
    await resources.disposeAsync();
  }
});

test.describe('with a gateway that rejects every SMS', () => {
  const recorder = createRecordingCodeDelivery(systemClock);
  test.use({
    serverOptions: {
      codeDelivery: {
        isVoiceAvailable: true,
        deliverCode: message =>
          message.channel === 'sms'
            ? Promise.reject(new Error('gateway request failed: status=550'))
            : recorder.deliverCode(message),
      },
    },
  });

  test('fault cases: Code entry reports each rejected SMS, and a fourth request in the hour still delivers a code', async ({
    createDevice,
    server,
  }) => {
    const device = await createDevice('alice');
    const phoneNumber = await requestCode(device);
    async function expectFailure() {
      await expect(device.getVisibleText('We’re sending a code')).toBeVisible();
      await drainJobQueue(server);
      await expect(device.page.getByRole('alert')).toContainText(
        'The text couldn’t be sent',
      );
      await expect(device.getVisibleText('We’ve texted')).toBeHidden();
    }

    await expectFailure();
    await expectAccessible(device.page);
    await device.getButton('Back').click();
    await device.getButton('Send code').click();
    await expectFailure();
    await device.getButton('Resend code').click();
    await expectFailure();
    await device.getButton('Call me instead').click();
    await expect(device.getVisibleText('We’re calling')).toBeVisible();
    await getCodeInput(device).fill(await recorder.waitForCode(phoneNumber));
    await expect(device.page.getByLabel('Full name')).toBeVisible();
  });
});

test('fault cases: the same code signs in after the response to Verify is lost', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice('alice');
  const code = await server.waitForCode(await requestCode(device));
  await expect(device.getVisibleText('We’ve texted a code')).toBeVisible();
  await device.page.route(
    '**/auth/verify',
    async route => {
      expect((await route.fetch()).status()).toBe(200);
      await route.abort();
    },
    { times: 1 },
  );
  await getCodeInput(device).fill(code);
  await device.getButton('Try again').click();
  await submitProfile(device, 'Alice Hart');
  await expect(device.getVisibleText('Choose a PIN')).toBeVisible();
});

test('fault cases: an unreachable server at registration names the local network permission', async ({
  createDevice,
}) => {
  const device = await createDevice('alice');
  await device.page.route('**/auth/code', route => route.abort());
  await device.getButton('Get started').click();
  await getPhoneInput(device).fill('+447700900123');
  await device.getButton('Send code').click();
  await expect(device.page.getByRole('alert')).toContainText('Local Network');
});

test('fault cases: every PIN prompt opens with the remaining attempt count', async ({
  createClinician,
  openDevice,
}) => {
  const device = await openDevice(await createClinician('Alice Hart'));
  const alert = device.page.getByRole('alert');
  await openTab(device, 'Settings');
  await device.getButton('Change PIN').click();
  for (let remainingCount = 9; remainingCount > 0; remainingCount--) {
    await device.enterPinCode('000000');
    await expect(alert).toContainText(`${remainingCount} attempt`);
  }
  for (const rowTitle of ['Change PIN', 'Unlock with your face']) {
    await device.getButton('Back').click();
    await device.getVisibleText(rowTitle).click();
    await expect(alert).toHaveText(/^1 attempt left before Wardline erases/);
  }

  // Unlocking resets the count of the prompt beneath Lock.
  await device.page.evaluate(() => window.wardline!.services.appLock.lockApp());
  await expect(device.getButton('Forgot PIN?')).toBeVisible();
  await expect(alert).toHaveText(/^1 attempt left/);
  await device.enterPinCode();
  await expect(device.getButton('Back')).toBeVisible();
  await expect(alert).toBeHidden();
});
