import { randomUUID } from 'node:crypto';
import {
  createFieldError,
  CODE_LOCK_DURATION_MS,
  HOUR_MS,
  MAX_CODE_ATTEMPT_COUNT,
  MAX_CODE_REQUESTS_PER_HOUR,
  ProtocolError,
  REGISTRATION_CODE_LIFETIME_MS,
  type RouteInput,
  type RouteOutput,
} from '@wardline/protocol';
import { replaceDevice } from '../accounts/accountLifecycle';
import { getSessionAccount } from '../accounts/deviceRegistration';
import { isPhoneBlocked, toPhoneBlock } from '../accounts/phoneBlocks';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { enqueueCodeDelivery } from '../codeDelivery/codeDeliveryJob';
import { createVerificationRepository } from '../codeDelivery/verificationRepository';
import type { AccountContext } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { reserveInvite } from '../invites/registrationInvites';
import { createRateLimitError } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';
import { computeKeyedHash } from '../runtime/crypto';
import { isPhoneInCountries, toCanonicalPhone } from '../users/canonicalPhone';
import { replaceProvisionalSession } from '../users/provisionalSessions';
import {
  createSession,
  hashToken,
  loadSession,
  selectSessions,
} from '../users/sessions';
import { checkAdmission } from './checkAdmission';
import { consumeCodeBudget } from './consumeCodeBudget';

export async function requestCode(
  context: Pick<ServerContext, 'clock' | 'config' | 'database' | 'logger'>,
  input: RouteInput<'requestCode'>,
): Promise<RouteOutput<'requestCode'>> {
  const phone = toCanonicalPhone(input.phone);
  const { smsCountries } = context.config;
  if (smsCountries && !isPhoneInCountries(phone, smsCountries)) {
    throw new ProtocolError(
      'registration_blocked',
      'phone: country is not in SMS_COUNTRIES',
      { field: 'phone', limitName: 'smsCountries' },
    );
  }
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
    const budget = await consumeCodeBudget(context, transaction, input.phone);
    await verification.updateCounters({
      request_times: [...requestTimes, new Date(nowMs)],
    });
    // The delivery state would distinguish a reserved code from a withheld one, and so reveal the roster.
    const requestId =
      budget === 'shared'
        ? await verification.insertRequest(new Date(nowMs))
        : undefined;
    if (budget !== 'withheld') {
      await enqueueCodeDelivery(transaction, {
        requestId: requestId ?? null,
        phone,
        channel: input.channel,
        language: input.language,
        requestedAt: nowMs,
      });
    }
    return { requestId };
  });
}

/** Whether `sessionToken` opened a session less than a code lifetime ago, which has not ended. */
async function hasRecentSession(
  { clock }: Pick<ServerContext, 'clock'>,
  transaction: DatabaseTransaction,
  sessionToken: string,
): Promise<boolean> {
  const session = await selectSessions(transaction)
    .where('token_hash', '=', hashToken(sessionToken))
    .where('state', 'in', ['active', 'provisional'])
    .where(
      'sessions.created_at',
      '>',
      getDate(clock, -REGISTRATION_CODE_LIFETIME_MS),
    )
    .executeTakeFirst();
  return session !== undefined;
}

/** Returns the rejection, if any. Throwing it would roll back the failed attempt. */
async function exchangeCodeForSession(
  context: Pick<AccountContext, 'clock' | 'config' | 'database' | 'relay'>,
  transaction: DatabaseTransaction,
  input: RouteInput<'verifyCode'>,
  sessionToken: string,
): Promise<ProtocolError | null> {
  const { phone: enteredPhone, code } = input;
  const createLockError = (retryAfterMs: number) =>
    new ProtocolError(
      'code_locked',
      `code entry is locked after ${MAX_CODE_ATTEMPT_COUNT} wrong codes`,
      { retryAfterMs },
    );
  const verification = createVerificationRepository(
    context,
    transaction,
    toCanonicalPhone(enteredPhone),
  );
  const counters = await verification.lockCounters();
  const remainingLockMs =
    (counters.locked_until?.getTime() ?? 0) - context.clock.getWallTimeMs();
  if (remainingLockMs > 0) {
    return createLockError(remainingLockMs);
  }
  if (await hasRecentSession(context, transaction, sessionToken)) {
    return null;
  }
  if (await verification.isCodeValid(code)) {
    // A rejection leaves the code valid, for another attempt with an invite.
    const admission = await checkAdmission(context, transaction, input);
    if (admission instanceof ProtocolError) {
      return admission;
    }
    await verification.deleteAllCodes();
    await verification.updateCounters({ failed_attempt_count: 0 });
    const { userId, sessionState } = await prepareAccount(
      context,
      transaction,
      enteredPhone,
    );
    if (admission.inviteCode) {
      await reserveInvite(transaction, admission.inviteCode, userId);
    }
    await createSession(
      transaction,
      context.clock,
      userId,
      sessionToken,
      sessionState,
    );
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
  return createFieldError('invalid_code', 'code', 'wrong or expired');
}

/** Runs after the code check, so that only the number's holder learns of a block or a suspension. */
async function prepareAccount(
  context: Pick<AccountContext, 'clock' | 'config' | 'relay'>,
  transaction: DatabaseTransaction,
  enteredPhone: string,
): Promise<{ userId: string; sessionState: 'active' | 'provisional' }> {
  const phone = toCanonicalPhone(enteredPhone);
  // Release 1.0.0 may have stored a second account, or a block, under a non-canonical spelling.
  const spellings = [...new Set([enteredPhone, phone])];
  const user = await transaction
    .selectFrom('users')
    .selectAll()
    .where('phone', 'in', spellings)
    .orderBy(where => where('phone', '=', enteredPhone), 'desc')
    .forNoKeyUpdate()
    .executeTakeFirst();
  for (const spelling of spellings) {
    if (await isPhoneBlocked(transaction, toPhoneBlock(context, spelling))) {
      throw new ProtocolError(
        'registration_blocked',
        'phone: registration is blocked by the operator',
      );
    }
  }
  if (user?.suspended_at) {
    throw new ProtocolError(
      'account_suspended',
      'phone: belongs to a suspended account, which cannot register again',
    );
  }
  if (user?.identity_public_key) {
    await replaceProvisionalSession(transaction, user.id);
    return { userId: user.id, sessionState: 'provisional' };
  }
  if (user) {
    await replaceDevice(context, transaction, user);
    return { userId: user.id, sessionState: 'active' };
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
  return { userId: id, sessionState: 'active' };
}

export async function verifyCode(
  context: Pick<AccountContext, 'clock' | 'config' | 'database' | 'relay'>,
  input: RouteInput<'verifyCode'>,
): Promise<RouteOutput<'verifyCode'>> {
  // Only the token's hash is stored, so a repeated request has to derive the same token.
  const sessionToken = computeKeyedHash(
    context.config.serverSecret,
    'session-token',
    input.phone,
    input.code,
    input.idempotencyKey ?? randomUUID(),
  ).toString('base64url');
  const rejection = await context.database
    .transaction()
    .execute(transaction =>
      exchangeCodeForSession(context, transaction, input, sessionToken),
    );
  if (rejection) {
    throw rejection;
  }
  const session = await loadSession(context.database, hashToken(sessionToken));
  return { sessionToken, account: await getSessionAccount(context, session) };
}
