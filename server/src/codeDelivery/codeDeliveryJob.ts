import {
  idSchema,
  matchLanguage,
  REGISTRATION_CODE_LENGTH,
  REGISTRATION_CODE_LIFETIME_MS,
  routes,
  timestampSchema,
} from '@wardline/protocol';
import type { Task } from 'graphile-worker';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { generateRandomCode } from '../runtime/crypto';
import type { CodeDelivery } from './codeDelivery';
import { settleCodeRequest } from './codeRequests';
import { createVerificationRepository } from './verificationRepository';

export const CODE_DELIVERY_TASK = 'deliver_code';
/** Operators alert on this text. */
export const DELIVERY_FAILURE_MESSAGE =
  'code delivery failed after the last attempt';
/** The worker retries after about 3, 7 and 20 seconds, all within the app's resend timer. */
const MAX_DELIVERY_ATTEMPT_COUNT = 4;

const payloadSchema = routes.requestCode.input.extend({
  /** Null in a job that release 1.0.0 queued. */
  requestId: idSchema.nullable().default(null),
  requestedAt: timestampSchema,
});

export async function enqueueCodeDelivery(
  transaction: DatabaseTransaction,
  payload: z.infer<typeof payloadSchema>,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${CODE_DELIVERY_TASK}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_DELIVERY_ATTEMPT_COUNT}
    )
  `.execute(transaction);
}

/** The job generates the code, so the queue never stores one. */
export function createCodeDeliveryTask(
  context: Pick<ServerContext, 'clock' | 'config' | 'database' | 'logger'>,
  codeDelivery: CodeDelivery,
): Task {
  return async (payload, { job }) => {
    const { requestId, phone, channel, language, requestedAt } =
      payloadSchema.parse(payload);
    if (
      context.clock.getWallTimeMs() - requestedAt >=
      REGISTRATION_CODE_LIFETIME_MS
    ) {
      context.logger.warn({ channel }, 'code request expired before delivery');
      return settleCodeRequest(context.database, requestId, 'failed');
    }
    const verification = createVerificationRepository(
      context,
      context.database,
      phone,
    );
    const code = generateRandomCode('0123456789', REGISTRATION_CODE_LENGTH);
    await verification.insertCode(code);
    try {
      await codeDelivery.deliverCode({
        phone,
        channel,
        code,
        language: matchLanguage([language]),
      });
    } catch (error) {
      // Retries must not multiply the codes that a guess can match.
      await verification.deleteCode(code);
      if (job.attempts < job.max_attempts) {
        throw error;
      }
      // Completing the job removes the phone number from the queue; a failed job would be kept.
      context.logger.error({ err: error, channel }, DELIVERY_FAILURE_MESSAGE);
      return settleCodeRequest(context.database, requestId, 'failed');
    }
    return settleCodeRequest(context.database, requestId, 'sent');
  };
}
