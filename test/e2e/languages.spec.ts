import { JOIN_PAGE_PATH } from '@wardline/protocol';
import { SERVER_TEXTS } from '../../server/src/texts/serverTexts';
import { resources } from '../../src/i18n/resources';
import {
  connectDevices,
  expect,
  expectAccessible,
  generatePhoneNumber,
  test,
} from './support';
import {
  confirmInSheet,
  getField,
  getListRow,
  openTab,
} from './support/commonSteps';
import {
  getConversationPage,
  openConversation,
} from './support/conversationSteps';
import {
  expectTranslated,
  listClippedControls,
  listEnglishTexts,
} from './support/languageChecks';

const SMALL_PHONE = { width: 360, height: 640 };
const DOSES = {
  outgoing: '0,125 mg, 10.000 UI',
  incoming: '0.25 mg, 1,000 ml',
};

for (const [language, locale, countryName] of [
  ['de', 'de-AT', 'Österreich'],
  ['fr', 'fr-CH', 'Suisse'],
  ['es', 'es-ES', 'España'],
] as const) {
  test(`languages: a phone in ${locale} registers and chats, with no English text and no clipped control`, async ({
    createDevice,
    createClinician,
    server,
  }) => {
    const texts = resources[language].translation;
    const colleague = await createClinician('Kemi Okafor');
    const device = await createDevice('alice', { ...SMALL_PHONE, locale });
    const { page } = device;
    const phone = generatePhoneNumber();
    const pressButton = name => device.getButton(name).first().click();
    async function checkScreen(text) {
      await expect(device.getVisibleText(text).first()).toBeVisible();
      await expectTranslated(page, language);
    }

    await checkScreen(texts.welcome.tagline);
    await pressButton(texts.welcome.start);
    await checkScreen(countryName);
    await getField(device, texts.phoneEntry.phoneNumber).fill(phone);
    await pressButton(texts.phoneEntry.sendCode);
    const code = await server.waitForCode(phone);
    expect(server.codeDelivery.deliveredCodes.at(-1)).toMatchObject({
      phone,
      language,
    });
    await checkScreen(texts.codeEntry.title);
    await getField(device, texts.codeEntry.code).fill(code);
    await checkScreen(texts.profileForm.description);
    await getField(device, texts.profileForm.fullName).fill('Zoé Müller');
    await page
      .getByRole('radio', { name: texts.names.professions.nurse })
      .click();
    await pressButton(texts.common.continue);
    await checkScreen(texts.pinSetup.chooseTitle);
    await device.enterPinCode();
    await checkScreen(texts.pinSetup.confirmTitle);
    await device.enterPinCode();
    await checkScreen(texts.lock.biometricSetup.offerTitle);
    await confirmInSheet(device, texts.permissions.notNow);
    await checkScreen(texts.chats.emptyBody);

    await openTab(device, texts.app.vaultTab);
    await checkScreen(texts.vault.emptyBody);
    await openTab(device, texts.app.contactsTab);
    await checkScreen(texts.contacts.emptyBody);
    await pressButton(texts.invites.redeem);
    await checkScreen(texts.invites.redeemDescription);
    const invite = await colleague.session.contacts.createInvite();
    await getField(device, texts.invites.codeLabel).fill(invite.code);
    await pressButton(texts.invites.connect);
    await checkScreen(texts.contacts.colleagues);
    await getListRow(device, 'Kemi Okafor').click();
    await checkScreen(texts.profile.selfDeclaredExplanation);
    await pressButton(texts.contacts.message);

    const conversation = getConversationPage(device);
    await getField(device, texts.composer.field).fill(DOSES.outgoing);
    await pressButton(texts.composer.send);
    await expect(
      conversation.getMark(DOSES.outgoing, texts.delivery.states.delivered),
    ).toBeVisible();
    const conversationId =
      await colleague.session.directConversations.openDirectConversation(
        await page.evaluate(
          () => window.wardline!.services.sessionManager.getSession()!.userId,
        ),
      );
    expect(colleague.listMessages(conversationId)).toMatchObject([
      { content: { text: DOSES.outgoing } },
    ]);
    await colleague.sendText(conversationId, DOSES.incoming, {
      isUrgent: true,
    });
    await expect(conversation.getBody(DOSES.incoming)).toBeVisible();
    await checkScreen(texts.urgency.acknowledge);
    await pressButton(texts.urgency.acknowledge);
    await checkScreen(texts.urgency.acknowledgedByYou);
    await device.longPress(
      conversation.getBody(DOSES.outgoing),
      page.getByRole('dialog', { name: texts.message.menu }),
    );
    await checkScreen(texts.forwarding.forward);
    await pressButton(texts.message.reply);
    await checkScreen(texts.composer.replyingToSelf);
    await pressButton(texts.common.back);
    await checkScreen(texts.profile.selfDeclaredExplanation);
    await pressButton(texts.common.back);
    await openTab(device, texts.app.chatsTab);
    await checkScreen(texts.chatList.filters.unread);

    await openTab(device, texts.app.settingsTab);
    await checkScreen(texts.paging.settings.test);
    await getListRow(device, texts.settings.lockNow).click();
    await checkScreen(texts.lock.hint);

    await page.goto(`${server.url}${JOIN_PAGE_PATH}#${'2'.repeat(28)}`);
    await checkScreen(SERVER_TEXTS[language].joinPage.open);
  });
}

test('languages: the choice in Settings applies at once, keeps a draft, and holds on Lock after a restart', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Zoé Müller');
  const bob = await createClinician('Bob Okafor');
  const conversationId = await connectDevices(alice, bob);
  await bob.sendText(conversationId, DOSES.incoming);
  const device = await openDevice(alice, SMALL_PHONE);
  const { page } = device;
  const conversation = await openConversation(device, 'Bob');
  await conversation.field.fill(DOSES.outgoing);
  await device.getButton('Back').click();
  await openTab(device, 'Vault');
  await openTab(device, 'Contacts');
  await openTab(device, 'Settings');

  const option = page.getByRole('radio', { name: 'Deutsch' });
  await option.click();
  await expect(option).toBeChecked();
  await expectTranslated(page, 'de');
  await expect(option).toBeInViewport();
  await expectAccessible(page);
  for (const tabName of ['Tresor', 'Kontakte', 'Chats']) {
    await openTab(device, tabName);
    await expectTranslated(page, 'de');
  }
  await openConversation(device, 'Bob');
  await expect(getField(device, 'Nachricht')).toHaveValue(DOSES.outgoing);
  await expectTranslated(page, 'de');

  await device.restart();
  await expect(device.getVisibleText('Wardline ist gesperrt.')).toBeVisible();
  await device.enterPinCode();
  await openTab(device, 'Einstellungen');
  await page.getByRole('radio', { name: 'Wie das Telefon' }).click();
  await expect(
    page.getByRole('radio', { name: 'Same as phone' }),
  ).toBeChecked();
});

test('languages: the checks report English text, an English label and a clipped control', async ({
  createDevice,
}) => {
  const device = await createDevice('alice', {
    ...SMALL_PHONE,
    locale: 'de-DE',
  });
  const { page } = device;
  const label = await device.getVisibleText('Loslegen').elementHandle();
  await expectTranslated(page, 'de');

  await label!.evaluate(element => {
    element.textContent = 'Get started';
    element.closest('[role=button]')!.ariaLabel = 'Monday';
  });
  expect(await listEnglishTexts(page, 'de')).toEqual(['Monday', 'Get started']);

  for (const [text, cssText] of [
    ['Loslegen', 'width: 30px'],
    ['Jetzt loslegen', 'width: 80px; white-space: nowrap; overflow: hidden'],
    ['Jetzt loslegen', 'width: 100px; max-height: 22px; overflow: hidden'],
  ]) {
    await label!.evaluate(
      (element, input) => {
        element.textContent = input.text;
        element.style.cssText = `font-size: 18px; ${input.cssText}`;
      },
      { text, cssText },
    );
    expect(await listClippedControls(page)).toEqual([text]);
  }
});
