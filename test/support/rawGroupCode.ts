import { randomUUID } from 'node:crypto';
import { DAY_MS, type GroupCodeSettings } from '@wardline/protocol';
import { createNodeCryptoProvider } from '../../dev/standIns/createNodeCryptoProvider';
import {
  computeJoinRequestMac,
  deriveLookupToken,
} from '../../src/services/infrastructure/e2ee/groupCodeKeys';
import type { ApiAccount, ApiSession } from './apiAccount';
import { generateBase64 } from './rawConversation';

type Caller = Pick<ApiSession, 'callRoute'>;

/** The server cannot check `lookupToken` or `mac`, so both are random. */
export function generateGroupCodeInput(
  conversationId: string,
  settings: Partial<GroupCodeSettings> = {},
) {
  return {
    codeId: randomUUID(),
    lookupToken: generateBase64(32),
    mac: generateBase64(32),
    conversationIds: [conversationId],
    lifetimeMs: DAY_MS,
    maxUseCount: 10,
    placementEndsAt: null,
    ...settings,
  };
}

/** The result is valid input for the preview, redeem and revoke routes. */
export async function createRawGroupCode(
  admin: Caller,
  conversationId: string,
  settings?: Partial<GroupCodeSettings>,
) {
  const input = generateGroupCodeInput(conversationId, settings);
  await admin.callRoute('createGroupCode', input);
  return input;
}

/** Redeems a device's `code` as the app does. */
export function redeemDeviceCode(account: ApiAccount, code: string) {
  const crypto = createNodeCryptoProvider();
  return account.callRoute('redeemGroupCode', {
    lookupToken: deriveLookupToken(crypto, code),
    mac: computeJoinRequestMac(crypto, code, account),
  });
}

export async function listRequestIds(admin: Caller) {
  const { requests } = await admin.callRoute('listJoinRequests');
  return { requestIds: requests.map(request => request.requestId) };
}
