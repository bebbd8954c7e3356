import { idSchema } from '@wardline/protocol';
import { findCanonicalPhone } from '../users/canonicalPhone';

/** Invalid command-line arguments, as opposed to a command that failed. */
export class UsageError extends Error {}

export type AccountTarget =
  { readonly phone: string } | { readonly id: string };

/** A national number is rejected, because guessing its country could select another person's account. */
export function parsePhone(input: string): string {
  const phone = findCanonicalPhone(input);
  if (!phone) {
    throw new UsageError(
      'PHONE: expected a number with its country code, such as +44 7700 900123',
    );
  }
  return phone;
}

export function parseAccountTarget(
  input: string,
  expectation = 'ACCOUNT: expected a user id',
): AccountTarget {
  const id = idSchema.safeParse(input.trim().toLowerCase()).data;
  if (id) {
    return { id };
  }
  const phone = findCanonicalPhone(input);
  if (!phone) {
    throw new UsageError(
      `${expectation}, or a number with its country code, such as +44 7700 900123`,
    );
  }
  return { phone };
}

export function createUnknownTargetError(target: AccountTarget): Error {
  return new Error(
    `no account has this ${'id' in target ? 'user id' : 'phone number'}`,
  );
}
