import { REGISTRATION_CODE_LENGTH } from '@wardline/protocol';
import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { CodeDelivery, CodeMessage } from '../codeDelivery/codeDelivery';
import type { ServerContext } from '../context/serverContext';
import { generateRandomCode } from '../runtime/crypto';

/** Returns the code. It is not stored, so it cannot register a device. */
export async function sendTestCode(
  context: Pick<ServerContext, 'attribution' | 'clock' | 'database'>,
  codeDelivery: CodeDelivery,
  request: Pick<CodeMessage, 'channel' | 'phone'>,
): Promise<string> {
  const code = generateRandomCode('0123456789', REGISTRATION_CODE_LENGTH);
  await codeDelivery.deliverCode({ ...request, code, language: 'en' });
  await recordOperatorEvents(context, context.database, [
    { type: 'send_test_code', userIds: [] },
  ]);
  return code;
}
