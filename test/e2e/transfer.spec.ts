import {
  offerTransfer,
  startTargetDevice,
  waitForTransferStep,
} from '../../dev/headless/deviceTransfer';
import { createEveryContent } from '../support/createEveryContent';
import {
  type BrowserDevice,
  expect,
  expectAccessible,
  generatePhoneNumber,
  test,
} from './support';
import { openThread } from './support/clinicalSteps';
import {
  confirmInSheet,
  getField,
  getListRow,
  getSheet,
  getVisibleElement,
  openTab,
} from './support/commonSteps';
import {
  getConversationPage,
  openConversation,
} from './support/conversationSteps';
import {
  enterNewPinCode,
  getCodeInput,
  requestCode,
} from './support/registrationSteps';

const SMALL_PHONE = { width: 360, height: 640 };
const NEW_PIN_CODE = '135791';

async function expectScreen(device: BrowserDevice, text: string | RegExp) {
  await expect(device.getVisibleText(text)).toBeVisible();
  await expectAccessible(device.page);
}

async function readCode(source: BrowserDevice): Promise<string> {
  return (await source.page
    .getByRole('group', { name: 'Move code' })
    .textContent())!;
}

async function submitCode(target: BrowserDevice, code: string) {
  await getField(target, 'Move code').fill(code);
  await target.getButton('Continue').click();
}

function setFreeByteCount({ page }: BrowserDevice, byteCount: number) {
  return page.evaluate(
    value => window.wardline!.platform.fileStorage.setFreeByteCount(value),
    byteCount,
  );
}

test('transfer: an account with every kind of content moves to a new phone, and a colleague sees no prompt', async ({
  server,
  createClinician,
  createDevice,
  openDevice,
}) => {
  test.slow();
  const phone = generatePhoneNumber();
  const people = {
    owner: await createClinician('Alice Hart', { phone }),
    colleague: await createClinician('Bob Osei'),
    blocked: await createClinician('Mallory Grey'),
  };
  await createEveryContent(people);
  const colleague = await openDevice(people.colleague);
  const source = await openDevice(people.owner, SMALL_PHONE);
  const target = await createDevice('new-phone', SMALL_PHONE);

  await requestCode(target, phone);
  await getCodeInput(target).fill(await server.waitForCode(phone));
  await target.getButton('Move from my old phone').click();
  await openTab(source, 'Settings');
  await getListRow(source, 'Move to a new phone').click();
  await expectScreen(source, 'Colleagues do nothing');
  await source.getButton('Start the move').click();
  await source.enterPinCode();
  await expectScreen(source, /^Never read this code/);
  const code = await readCode(source);

  await submitCode(target, code.slice(1));
  await expect(target.getVisibleText(/You’ve entered 29/)).toBeVisible();
  await submitCode(target, `${(Number(code[0]) + 1) % 10}${code.slice(1)}`);
  await expect(target.getVisibleText(/^That isn’t the code/)).toBeVisible();
  await setFreeByteCount(target, 60_000_000);
  await submitCode(target, code);
  await expectScreen(target, /needs 40(\.\d)? MB more free space/);
  await setFreeByteCount(target, 1_000_000_000);
  await target.getButton('Continue').click();
  await enterNewPinCode(target, NEW_PIN_CODE);
  await confirmInSheet(target, 'Unlock with your face');
  await expectScreen(target, 'Confirm on your old phone');
  await expectScreen(source, 'Is this your new phone?');

  const commit = Promise.withResolvers<null>();
  await target.page.route('**/commit', route =>
    commit.promise.then(() => route.continue()),
  );
  await Promise.all([
    target.page.waitForRequest('**/commit'),
    source.getButton('Yes, move everything').click(),
  ]);
  for (const device of [source, target]) {
    await expect(
      device.page.getByRole('progressbar', { name: 'Progress of the move' }),
    ).toHaveAttribute('aria-valuenow', /^[1-9]/);
  }
  await expectScreen(target, /time left|minute left/);
  const colleagueChat = await openConversation(colleague, 'Alice Hart');
  await colleagueChat.sendText('Sent meanwhile');
  commit.resolve(null);

  await expectScreen(source, /^The move is complete/);
  await expectScreen(target, 'Everything is on this phone');
  await target.page.setViewportSize({ width: 390, height: 1400 });
  await target.getButton('Open Wardline').click();
  await expect(target.getButton('Unlock with your face')).toBeVisible();
  await target.enterPinCode(NEW_PIN_CODE);
  await getVisibleElement(target, 'chat-row')
    .filter({ hasText: 'Sent meanwhile' })
    .click();
  const direct = getConversationPage(target);
  await expect(direct.getBody('Sent meanwhile')).toHaveCount(1);
  await expect(direct.list.locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    320,
  );
  await expect(direct.list).toContainText('report.pdf');
  await expect(direct.list).toContainText('0:07');
  await direct.sendText('From my new phone');
  await target.getButton('Back').click();
  await expect(getListRow(target, 'My notes')).toBeVisible();
  const group = await openConversation(target, 'Ward 7');
  await expect(group.field).toHaveValue('Bed 2 needs');
  for (const text of ['Enoxaparin 20 mg', 'Repeat the troponin', 'Handover']) {
    await expect(group.list).toContainText(text);
  }
  await openThread(target, 'Syncope');
  await expect(group.list).toContainText('Where to scan?');

  await expect(colleagueChat.getBody('From my new phone')).toBeVisible();
  const prompts = colleague.getVisibleText(
    /confirm|safety code|signed out|a new phone/i,
  );
  await expect(prompts).toHaveCount(0);
  await colleague.getButton('Back').click();
  await openTab(colleague, 'Contacts');
  await expect(getListRow(colleague, 'Alice Hart')).toBeVisible();
  await expect(prompts).toHaveCount(0);
  await expect(colleague.page.getByRole('dialog')).toHaveCount(0);
});

test('transfer: the old phone asks for its PIN again, and asks before it stops working', async ({
  server,
  createClinician,
  openDevice,
}) => {
  const phone = generatePhoneNumber();
  const owner = await createClinician('Alice Hart', { phone });
  const target = await startTargetDevice(server, phone);
  try {
    await target.services.deviceTransfer.startReceiving(
      await offerTransfer(owner),
      NEW_PIN_CODE,
    );
    await waitForTransferStep(target, 'awaitingConfirmation');
    target.setOnline(false);
    const source = await openDevice(owner, SMALL_PHONE);
    await openTab(source, 'Settings');
    await getListRow(source, 'Move to a new phone').click();
    await source.enterPinCode();
    await source.getButton('Yes, move everything').click();
    await expect(source.getVisibleText(/^You can go back/)).toBeVisible();
    await source.setOnline(false);
    await expectScreen(source, /^No connection. The move continues/);
    await source.setOnline(true);
    await source.getButton('Back').click();
    await expect(source.getVisibleText('A move is under way')).toBeVisible();

    target.setOnline(true);
    await expectScreen(source, 'Finish the move?');
    await confirmInSheet(source, 'Later');
    target.services.deviceTransfer.cancelTransfer();
    await expect(getSheet(source, 'Nothing was moved')).toBeVisible();
  } finally {
    target.stopApp();
  }
});
