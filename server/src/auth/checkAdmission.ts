import {
  createFieldError,
  ProtocolError,
  type RouteInput,
} from '@wardline/protocol';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { lockUnusedInvite } from '../invites/registrationInvites';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { selectCurrentEntries } from '../staffRoster/rosterRepository';
import { toCanonicalPhone } from '../users/canonicalPhone';

export async function isAdmittedWithoutInvite(
  { clock, config }: Pick<ServerContext, 'clock' | 'config'>,
  transaction: DatabaseTransaction,
  enteredPhone: string,
): Promise<boolean> {
  const { registrationPolicy = 'open' } = config;
  const phone = toCanonicalPhone(enteredPhone);
  const entries = selectCurrentEntries(transaction, clock)
    .select('phone')
    .where('phone', '=', phone);
  const users = transaction
    .selectFrom('users')
    .select('id')
    .where('phone', 'in', [phone, enteredPhone]);
  return (
    registrationPolicy === 'open' ||
    !!(await entries.executeTakeFirst()) ||
    (registrationPolicy === 'invited' && !!(await users.executeTakeFirst()))
  );
}

/**
 * Applies `REGISTRATION_POLICY`. Call it after the code check, so that only a number's holder learns whether it is on
 * the roster. Returns the invite that the admission needs, or the rejection: throwing would roll back a wrong guess.
 */
export async function checkAdmission(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  transaction: DatabaseTransaction,
  input: RouteInput<'verifyCode'>,
): Promise<{ inviteCode?: string } | ProtocolError> {
  if (await isAdmittedWithoutInvite(context, transaction, input.phone)) {
    return {};
  }
  if (context.config.registrationPolicy === 'roster') {
    return new ProtocolError(
      'registration_blocked',
      'phone: not on the roster',
    );
  }
  if (input.inviteCode === undefined) {
    return createFieldError(
      'registration_blocked',
      'inviteCode',
      'required for a new account',
    );
  }
  await consumeRateLimit(
    context,
    'inviteGuessesPerHour',
    toCanonicalPhone(input.phone),
    transaction,
  );
  const inviteCode = await lockUnusedInvite(
    context,
    transaction,
    input.inviteCode,
  );
  return inviteCode
    ? { inviteCode }
    : createFieldError(
        'invite_invalid',
        'inviteCode',
        'unknown, expired or used',
      );
}
