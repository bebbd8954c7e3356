import {
  createRouteCaller,
  registerApiAccount,
} from '../../support/apiAccount';
import { countOutcomes, searchNames, setUpFixedClockServer } from './support';

const server = setUpFixedClockServer();

async function signIn(spelling: string, canonicalPhone = spelling) {
  const callRoute = createRouteCaller(server.url);
  await callRoute('requestCode', { phone: spelling, channel: 'sms' });
  const code = await server.waitForCode(canonicalPhone);
  return (await callRoute('verifyCode', { phone: spelling, code })).account;
}

test('all spellings of a number share one request limit', async () => {
  const spellings = ['+447700900123', '+4407700900123', '+44007700900123'];
  const calls = [...spellings, ...spellings].map(phone =>
    createRouteCaller(server.url)('requestCode', { phone, channel: 'sms' }),
  );
  expect(await countOutcomes(calls)).toEqual({ ok: 3, rate_limited: 3 });
});

test('all spellings of a number find and open one account', async () => {
  const phone = '+447700900124';
  const { userId } = await registerApiAccount(server, {
    phone,
    fullName: 'Ida Drake',
  });
  const viewer = await registerApiAccount(server);
  expect(await searchNames(viewer, '+4407700900124')).toEqual(['Ida Drake']);
  expect(await signIn('+4407700900124', phone)).toMatchObject({
    userId,
    phone,
  });
});
