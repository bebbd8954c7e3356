import { randomUUID } from 'node:crypto';
import {
  type ControlEventAuthor,
  encodeBase64,
  encodeTransferCommitForSigning,
} from '@wardline/protocol';
import { hashToken } from '../../server/src/users/sessions';
import type { ApiSession } from './apiAccount';
import { generateBase64 } from './rawConversation';

type Caller = Pick<ApiSession, 'callRoute'>;

/** Valid input for every transfer route, with random bytes in the fields that only devices read. */
export function generateTransferInput() {
  return {
    transferId: randomUUID(),
    offer: generateBase64(100),
    request: generateBase64(100),
    sealedSecret: generateBase64(100),
    receipt: generateBase64(32),
    signature: generateBase64(64),
    deviceName: 'New phone',
    expectedByteCount: 1000,
    storedByteCount: 0,
  };
}

export async function createAcceptedTransfer(source: Caller, target: Caller) {
  const input = generateTransferInput();
  await source.callRoute('createTransfer', input);
  await target.callRoute('getTransferOffer');
  await target.callRoute('requestTransfer', input);
  await source.callRoute('acceptTransfer', input);
  return input;
}

export function signTransferCommit(
  signer: Pick<ControlEventAuthor, 'signMessage'>,
  transferId: string,
  targetSessionToken: string,
): string {
  return encodeBase64(
    signer.signMessage(
      encodeTransferCommitForSigning(transferId, hashToken(targetSessionToken)),
    ),
  );
}

/** Uploads `body` as the part, or downloads the part without one. */
export function fetchTransferPart(
  serverUrl: string,
  { sessionToken }: Pick<ApiSession, 'sessionToken'>,
  { transferId, partIndex = 0 }: { transferId: string; partIndex?: number },
  body?: string,
): Promise<Response> {
  return fetch(`${serverUrl}/transfers/${transferId}/parts/${partIndex}`, {
    method: body === undefined ? 'GET' : 'PUT',
    headers: {
      authorization: `Bearer ${sessionToken}`,
      'content-type': 'application/octet-stream',
    },
    body,
  });
}
