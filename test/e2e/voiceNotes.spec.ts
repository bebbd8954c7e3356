import { readMediaFiles } from '../support/photoFixtures';
import { type BrowserDevice, expect, expectAccessible } from './support';
import { confirmInSheet, getListRow } from './support/commonSteps';
import {
  openConversation,
  startConversation,
  test,
} from './support/conversationSteps';

const SAMPLE_BYTE_COUNT = 48;

const countPlaintextFiles = ({ page }: BrowserDevice) =>
  page.evaluate(
    () => window.wardline!.platform.plaintextCache.listPaths().length,
  );

const waitForRecordedSeconds = ({ page }: BrowserDevice, minSeconds: number) =>
  expect(page.getByRole('timer')).toHaveText(
    new RegExp(`0:(0[${minSeconds}-9]|[1-5])`),
  );

/** Decodes the file of the next playback. */
const decodeNextPlayback = ({ page }: BrowserDevice) =>
  page.evaluate(async () => {
    const file = await new Promise<Uint8Array>(resolve =>
      window.wardline!.platform.disk.addWriteListener(({ area, value }) => {
        if (area === 'cache' && value?.length) {
          resolve(value);
        }
      }),
    );
    const audio = await new AudioContext().decodeAudioData(file.slice().buffer);
    return {
      bytes: [...file],
      durationSeconds: audio.duration,
      peakAmplitude: audio
        .getChannelData(0)
        .reduce((peak, sample) => Math.max(peak, sample)),
    };
  });

test('attachments: a voice note of real audio is recorded, reviewed, sent and played, and no dump holds it', async ({
  pair: { alice, bob },
  openDevice,
  server,
}) => {
  const sender = await openDevice(alice);
  const { list } = await startConversation(sender, 'Bob Osei');
  await sender.getButton('Record a voice note').click();
  const recipient = await openDevice(bob);
  await waitForRecordedSeconds(sender, 5);
  await sender.getButton('Stop recording').click();
  await expect(sender.getButton('Send voice note')).toBeVisible();
  const [recorded] = await Promise.all([
    decodeNextPlayback(sender),
    sender.getButton('Listen to your recording').click(),
  ]);
  expect(recorded.durationSeconds).toBeGreaterThan(3);
  expect(recorded.peakAmplitude).toBeGreaterThan(0.05);
  await sender.getButton('Send voice note').click();

  await expect(getListRow(recipient, 'Alice Hart')).toContainText('Voice note');
  const { page } = await openConversation(recipient, 'Alice Hart');
  await expect(page.getByText('Not played')).toBeVisible();
  await expectAccessible(page);
  await expect(list.getByRole('img', { name: 'Delivered' })).toBeVisible();

  await recipient.getButton(/^Playback speed/).click();
  const [received] = await Promise.all([
    decodeNextPlayback(recipient),
    recipient.getButton('Play voice note').click(),
  ]);
  await expect(page.locator('audio')).toHaveJSProperty('playbackRate', 1.5);
  expect(received.bytes).toEqual(recorded.bytes);
  const slider = page.getByRole('slider');
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  await expect(list.getByRole('img', { name: 'Read' })).toBeVisible();
  await expect(recipient.getButton('Play voice note')).toBeVisible();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');

  await slider.click();
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  const [startTime] = await Promise.all([
    page
      .locator('audio')
      .evaluate((audio: HTMLAudioElement) => audio.currentTime),
    recipient.getButton('Play voice note').click(),
  ]);
  expect(startTime).toBeGreaterThan(2);
  await recipient.setLifecycleState('background');
  await expect.poll(() => countPlaintextFiles(recipient)).toBe(0);
  expect(await countPlaintextFiles(sender)).toBe(0);

  const serverFiles = await readMediaFiles(server.mediaDirectory);
  expect(serverFiles.length).toBeGreaterThan(0);
  const dump = Buffer.concat([
    ...[
      ...(await sender.dumpStorage()),
      ...(await recipient.dumpStorage()),
    ].map(entry => entry.value),
    ...serverFiles,
    Buffer.from(await server.dumpDatabase()),
  ]);
  // Three offsets cover every base64 alignment.
  for (const offset of [0, 1, 2]) {
    const sample = Buffer.from(recorded.bytes)
      .subarray((recorded.bytes.length >> 1) + offset)
      .subarray(0, SAMPLE_BYTE_COUNT);
    for (const form of [
      sample,
      sample.toString('hex'),
      sample.toString('base64'),
      'waveform',
    ]) {
      expect(dump.includes(form)).toBe(false);
    }
  }
});

test('attachments: a denied microphone is explained, a hold records, and backgrounding keeps a draft', async ({
  pair: { alice },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const { page } = await startConversation(device, 'Bob Osei');
  const recordButton = device.getButton('Record a voice note');
  await device.setPermission('audioRecorder', 'denied');
  await recordButton.click();
  await expect(device.getVisibleText('Microphone access is off')).toBeVisible();
  await confirmInSheet(device, 'Open Settings');
  await expect.poll(() => device.getOpenedUrls()).toHaveLength(1);
  await device.setPermission('audioRecorder', 'granted');

  await recordButton.hover();
  await page.mouse.down();
  await waitForRecordedSeconds(device, 1);
  await page.mouse.up();
  await expect(device.getButton('Send voice note')).toBeVisible();
  await expectAccessible(page);
  await device.getButton('Delete recording').click();
  await confirmInSheet(device, 'Delete');

  await recordButton.click();
  await waitForRecordedSeconds(device, 1);
  await expectAccessible(page);
  await device.setLifecycleState('background');
  await expect.poll(() => countPlaintextFiles(device)).toBe(0);
  await device.restart();
  await device.enterPinCode();
  await expect(getListRow(device, 'Bob Osei')).toContainText(
    'Draft voice note',
  );
  const { list } = await openConversation(device, 'Bob Osei');
  await device.getButton('Send voice note').click();
  await expect(list.getByTestId('voice-player')).toBeVisible();
  await expect(recordButton).toBeVisible();
});
