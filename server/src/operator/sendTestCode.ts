import { REGISTRATION_CODE_LENGTH } from '@wardline/protocol';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { CodeDelivery, CodeMessage } from '../codeDelivery/codeDelivery';
import type { ServerContext } from '../context/serverContext';
import { generateRandomCode } from '../runtime/crypto';

/** Returns the code. It is not stored, so it cannot register a device. */
export async function sendTestCode(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  codeDelivery: CodeDelivery,
  request: Omit<CodeMessage, 'code'>,
): Promise<string> {
  const code = generateRandomCode('0123456789', REGISTRATION_CODE_LENGTH);
  await codeDelivery.deliverCode({ ...request, code });
  await recordAuditEvent(database, clock, {
    type: 'send_test_code',
    actorId: null,
    userIds: [],
  });
  return code;
}
