import {
  EXPIRY_DAY_OPTIONS,
  type ExpiryDays,
  type Policy,
} from '@wardline/protocol';

/** The lower of `expiryDays` and `maxExpiryDays`, where 0 is unlimited. */
export function limitExpiryDays(
  { maxExpiryDays }: Pick<Policy, 'maxExpiryDays'>,
  expiryDays: ExpiryDays = 0,
): ExpiryDays {
  return maxExpiryDays > 0 && (expiryDays === 0 || expiryDays > maxExpiryDays)
    ? maxExpiryDays
    : expiryDays;
}

export function listAllowedExpiryDays(policy: Policy): ExpiryDays[] {
  return EXPIRY_DAY_OPTIONS.filter(
    option => limitExpiryDays(policy, option) === option,
  );
}
