import {
  CODE_LOCK_DURATION_MS,
  HOUR_MS,
  MAX_CODE_ATTEMPT_COUNT,
  MAX_CODE_REQUESTS_PER_HOUR,
  ProtocolError,
  type RouteInput,
  type RouteOutput,
} from '@wardline/protocol';
import type { AccountContext } from '../accounts/accountContext';
import { replaceDevice } from '../accounts/accountLifecycle';
import { getAccount } from '../accounts/accountService';
import { isPhoneBlocked, toPhoneBlock } from '../accounts/phoneBlocks';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { enqueueCodeDelivery } from '../codeDelivery/codeDeliveryJob';
import { getDate, type ServerContext } from '../context';
import type { DatabaseTransaction } from '../database/types';
import { createRateLimitError } from '../rateLimits/rateLimits';
import { createSession } from './sessions';
import { createVerificationRepository } from './verificationRepository';

export function requestCode(
  context: ServerContext,
  { phone, channel }: RouteInput<'requestCode'>,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const verification = createVerificationRepository(
      context,
      transaction,
      phone,
    );
    const counters = await verification.lockCounters();
    const nowMs = context.clock.getWallTimeMs();
    const requestTimes = counters.request_times.filter(
      time => time.getTime() + HOUR_MS > nowMs,
    );
    const limitingTime = requestTimes.at(-MAX_CODE_REQUESTS_PER_HOUR);
    if (limitingTime) {
      throw createRateLimitError(
        'codeRequestsPerPhonePerHour',
        MAX_CODE_REQUESTS_PER_HOUR,
        limitingTime.getTime() + HOUR_MS - nowMs,
      );
    }
    await verification.updateCounters({
      request_times: [...requestTimes, new Date(nowMs)],
    });
    await enqueueCodeDelivery(transaction, {
      phone,
      channel,
      requestedAt: nowMs,
    });
  });
}

/** Returns the refusal instead of throwing it, because a failed attempt must commit. */
async function consumeCode(
  context: ServerContext,
  transaction: DatabaseTransaction,
  { phone, code }: RouteInput<'verifyCode'>,
): Promise<ProtocolError | null> {
  const createLockError = (retryAfterMs: number) =>
    new ProtocolError(
      'code_locked',
      `code entry is locked after ${MAX_CODE_ATTEMPT_COUNT} wrong codes`,
      { retryAfterMs },
    );
  const verification = createVerificationRepository(
    context,
    transaction,
    phone,
  );
  const counters = await verification.lockCounters();
  const remainingLockMs =
    (counters.locked_until?.getTime() ?? 0) - context.clock.getWallTimeMs();
  if (remainingLockMs > 0) {
    return createLockError(remainingLockMs);
  }
  if (await verification.isCodeValid(code)) {
    await verification.deleteAllCodes();
    await verification.updateCounters({ failed_attempt_count: 0 });
    return null;
  }
  const failedAttemptCount = counters.failed_attempt_count + 1;
  if (failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) {
    await verification.updateCounters({
      failed_attempt_count: 0,
      locked_until: getDate(context.clock, CODE_LOCK_DURATION_MS),
    });
    return createLockError(CODE_LOCK_DURATION_MS);
  }
  await verification.updateCounters({
    failed_attempt_count: failedAttemptCount,
  });
  return new ProtocolError('invalid_code', 'code: wrong or expired', {
    field: 'code',
  });
}

/** Runs after the code check, so that only the number's holder learns of a block or a suspension. Returns the user id. */
async function prepareAccount(
  context: AccountContext,
  transaction: DatabaseTransaction,
  phone: string,
): Promise<string> {
  const user = await transaction
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (await isPhoneBlocked(transaction, toPhoneBlock(context, phone))) {
    throw new ProtocolError(
      'registration_blocked',
      'registration of this number is blocked by the operator',
    );
  }
  if (user?.suspended_at) {
    throw new ProtocolError(
      'account_suspended',
      'a suspended account cannot register again',
    );
  }
  if (user) {
    await replaceDevice(context, transaction, user);
    if (user.identity_public_key) {
      await recordAuditEvent(transaction, context.clock, {
        type: 'reregister_account',
        actorId: user.id,
        userIds: [user.id],
      });
    }
    return user.id;
  }
  const { id } = await transaction
    .insertInto('users')
    .values({ phone, created_at: getDate(context.clock) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordAuditEvent(transaction, context.clock, {
    type: 'register_account',
    actorId: id,
    userIds: [id],
  });
  return id;
}

export async function verifyCode(
  context: AccountContext,
  input: RouteInput<'verifyCode'>,
): Promise<RouteOutput<'verifyCode'>> {
  const result = await context.database
    .transaction()
    .execute(async transaction => {
      const refusal = await consumeCode(context, transaction, input);
      if (refusal) {
        return refusal;
      }
      const userId = await prepareAccount(context, transaction, input.phone);
      return {
        userId,
        sessionToken: await createSession(transaction, context.clock, userId),
      };
    });
  if (result instanceof ProtocolError) {
    throw result;
  }
  return {
    sessionToken: result.sessionToken,
    account: await getAccount(context, result.userId),
  };
}
