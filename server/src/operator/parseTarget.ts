import { idSchema, phoneSchema } from '@wardline/protocol';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** A mistake on the command line, as opposed to a command that failed. */
export class UsageError extends Error {}

export type AccountTarget =
  { readonly phone: string } | { readonly id: string };

function findPhone(input: string): string | undefined {
  const text = input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}\u2212()[\]./]/gu, '')
    .replace(/^tel:/i, '')
    .replace(/^\+?00/, '+');
  return phoneSchema.safeParse(
    parsePhoneNumberFromString(text, { extract: false })?.number ?? text,
  ).data;
}

/** A national number is refused, because guessing its country could select another person's account. */
export function parsePhone(input: string): string {
  const phone = findPhone(input);
  if (!phone) {
    throw new UsageError(
      'PHONE: expected a number with its country code, such as +44 7700 900123',
    );
  }
  return phone;
}

export function parseAccountTarget(input: string): AccountTarget {
  const id = idSchema.safeParse(input.trim().toLowerCase()).data;
  if (id) {
    return { id };
  }
  const phone = findPhone(input);
  if (!phone) {
    throw new UsageError(
      'ACCOUNT: expected a user id, or a number with its country code, such as +44 7700 900123',
    );
  }
  return { phone };
}
