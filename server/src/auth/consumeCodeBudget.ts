import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/rateLimits';
import { isAdmittedWithoutInvite } from './checkAdmission';

const BUDGET_KEY = ['codeRequestsPerDay', 'deployment'] as const;

/**
 * With `REGISTRATION_POLICY=roster`, the second half of `SMS_DAILY_BUDGET` is reserved for the roster, so that other
 * numbers cannot exhaust it. The other policies have no reserve, because they can admit any number.
 */
export async function consumeCodeBudget(
  context: Pick<ServerContext, 'clock' | 'config' | 'database' | 'logger'>,
  transaction: DatabaseTransaction,
  enteredPhone: string,
): Promise<'shared' | 'reserved' | 'withheld'> {
  const { limits, registrationPolicy } = context.config;
  const hitCount = await consumeRateLimit(context, ...BUDGET_KEY, transaction);
  if (
    registrationPolicy !== 'roster' ||
    hitCount <= Math.ceil(limits.codeRequestsPerDay / 2)
  ) {
    return 'shared';
  }
  if (await isAdmittedWithoutInvite(context, transaction, enteredPhone)) {
    return 'reserved';
  }
  await refundRateLimit(context, ...BUDGET_KEY, transaction);
  context.logger.warn('code withheld: half of SMS_DAILY_BUDGET is used');
  return 'withheld';
}
