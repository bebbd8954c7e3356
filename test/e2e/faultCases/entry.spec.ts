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
    createPhone,
    server,
  }) => {
    const phone = await createPhone('alice');
    const phoneNumber = await requestCode(phone);
    async function expectFailure() {
      await expect(phone.getVisibleText('We’re sending a code')).toBeVisible();
      await drainJobQueue(server);
      await expect(phone.page.getByRole('alert')).toContainText(
        'The text couldn’t be sent',
      );
      await expect(phone.getVisibleText('We’ve texted')).toBeHidden();
    }

    await expectFailure();
    await expectAccessible(phone.page);
    await phone.getButton('Back').click();
    await phone.getButton('Send code').click();
    await expectFailure();
    await phone.getButton('Resend code').click();
    await expectFailure();
    await phone.getButton('Call me instead').click();
    await expect(phone.getVisibleText('We’re calling')).toBeVisible();
    await getCodeInput(phone).fill(await recorder.waitForCode(phoneNumber));
    await expect(phone.page.getByLabel('Full name')).toBeVisible();
  });
});

test('fault cases: the same code signs in after the response to Verify is lost', async ({
  createPhone,
  server,
}) => {
  const phone = await createPhone('alice');
  const code = await server.waitForCode(await requestCode(phone));
  await expect(phone.getVisibleText('We’ve texted a code')).toBeVisible();
  await phone.page.route(
    '**/auth/verify',
    async route => {
      expect((await route.fetch()).status()).toBe(200);
      await route.abort();
    },
    { times: 1 },
  );
  await getCodeInput(phone).fill(code);
  await phone.getButton('Try again').click();
  await submitProfile(phone, 'Alice Hart');
  await expect(phone.getVisibleText('Choose a PIN')).toBeVisible();
});

test('fault cases: an unreachable server at registration names the local network permission', async ({
  createPhone,
}) => {
  const phone = await createPhone('alice');
  await phone.page.route('**/auth/code', route => route.abort());
  await phone.getButton('Get started').click();
  await getPhoneInput(phone).fill('+447700900123');
  await phone.getButton('Send code').click();
  await expect(phone.page.getByRole('alert')).toContainText('Local Network');
});

test('fault cases: every PIN prompt opens with the remaining attempt count', async ({
  createClinician,
  openPhone,
}) => {
  const phone = await openPhone(await createClinician('Alice Hart'));
  const alert = phone.page.getByRole('alert');
  await openTab(phone, 'Settings');
  await phone.getButton('Change PIN').click();
  for (let remainingCount = 9; remainingCount > 0; remainingCount--) {
    await phone.enterPin('000000');
    await expect(alert).toContainText(`${remainingCount} attempt`);
  }
  for (const rowTitle of ['Change PIN', 'Unlock with your face']) {
    await phone.getButton('Back').click();
    await phone.getVisibleText(rowTitle).click();
    await expect(alert).toHaveText(/^1 attempt left before Wardline erases/);
  }

  // Unlocking resets the count of the prompt beneath Lock.
  await phone.page.evaluate(() => window.wardline!.services.appLock.lockApp());
  await expect(phone.getButton('Forgot PIN?')).toBeVisible();
  await expect(alert).toHaveText(/^1 attempt left/);
  await phone.enterPin();
  await expect(phone.getButton('Back')).toBeVisible();
  await expect(alert).toBeHidden();
});
