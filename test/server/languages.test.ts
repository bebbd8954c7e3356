import { JOIN_PAGE_PATH } from '@wardline/protocol';
import { createGatewayCodeDelivery } from '../../server/src/codeDelivery/gatewayCodeDelivery';
import { createPageGateway } from '../../server/src/paging/createPageGateway';
import {
  createRouteCaller,
  generatePhone,
  registerApiAccount,
} from '../support/apiAccount';
import { startLocalGateways } from '../support/localGateways';
import { startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

let gateways;
let server;

beforeAll(async () => {
  gateways = await startLocalGateways();
  const config = {
    ...gateways.config,
    voicePagingUrl: gateways.config.voiceGatewayUrl,
  };
  server = await startTestServer({
    codeDelivery: createGatewayCodeDelivery(config),
    pageGateway: createPageGateway(config),
  });
});

afterAll(async () => {
  await server.close();
  await gateways.close();
});

async function waitForSms(phone) {
  const mail = await waitUntil(() =>
    gateways.mails.find(({ recipients }) =>
      recipients[0].startsWith(phone.slice(1)),
    ),
  );
  return mail.content;
}

async function waitForCall(phone) {
  const body = await waitUntil(() =>
    gateways.calls.find(call => call.phone === phone),
  );
  return {
    body,
    language: gateways.callLanguages[gateways.calls.indexOf(body)],
  };
}

test.each([
  ['de', /Ihr Wardline-Code: \d{6}\. Er gilt \d+ Minuten/],
  ['fr-CA', /Votre code Wardline : \d{6}\. Valable \d+ minutes/],
  ['es', /Su clave de Wardline es \d{6}\. Caduca en \d+ minutos/],
  ['it', /Your Wardline code is \d{6}/],
  [undefined, /Your Wardline code is \d{6}/],
])(
  'a code requested with language=%s matches %s',
  async (language, expectedPattern) => {
    const phone = generatePhone();
    await createRouteCaller(server.url)('requestCode', {
      phone,
      channel: 'sms',
      language,
    });
    expect(await waitForSms(phone)).toMatch(expectedPattern);
  },
);

test('a call for a code has the body of release 1.0.0, and its language in a header', async () => {
  const phone = generatePhone();
  await createRouteCaller(server.url)('requestCode', {
    phone,
    channel: 'voice',
    language: 'fr',
  });
  expect(await waitForCall(phone)).toEqual({
    body: { phone, code: expect.stringMatching(/^\d{6}$/) },
    language: 'fr',
  });
});

test('a page is in the language of the account, which its deletion resets', async () => {
  const { userId, phone, callRoute } = await registerApiAccount({
    ...server,
    waitForCode: gateways.waitForCode,
  });
  await callRoute('setLanguage', { language: 'es' });
  await callRoute('sendTestAlert');
  expect(await waitForCall(phone)).toEqual({
    body: { phone, text: expect.stringContaining('aviso de prueba') },
    language: 'es',
  });

  await callRoute('deleteAccount');
  expect(
    await server.context.database
      .selectFrom('users')
      .select('language')
      .where('id', '=', userId)
      .execute(),
  ).toEqual([{ language: 'en' }]);
});

test.each([
  ['de-CH,de;q=0.9,en;q=0.8', 'de', 'In Wardline öffnen'],
  ['it-IT, fr;q=0.7, de;q=0.3', 'fr', 'Ouvrir dans Wardline'],
  ['"><script>', 'en', 'Open in Wardline'],
])(
  'the join page for Accept-Language %j is in %s',
  async (header, language, expectedText) => {
    const response = await fetch(server.url + JOIN_PAGE_PATH, {
      headers: { 'accept-language': header },
    });
    const page = await response.text();
    expect(page).toContain(`<html lang="${language}">`);
    expect(page).toContain(expectedText);
    expect(response.headers.get('vary')).toContain('accept-language');
  },
);
