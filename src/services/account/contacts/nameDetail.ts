import type { Profession, Profile } from '@wardline/protocol';
import { getNameKey } from './namesakeIndex';

/** The end of a longer text would be truncated in a row, and may be the only part that differs. */
const MAX_DETAIL_LENGTH = 20;
const MIN_ACCOUNT_CODE_LENGTH = 4;
const DETAIL_FIELDS = ['profession', 'specialisation', 'organisation'] as const;

/** What distinguishes a user from their namesakes. */
export type NameDetail = Readonly<
  | { kind: 'profession'; value: Profession }
  | { kind: 'specialisation' | 'organisation' | 'accountCode'; value: string }
  | { kind: 'formerAccount' }
>;

/** The start of `userId`, so it is the same on every device. It is long enough to match none of `otherIds`. */
export function getAccountCode(
  userId: string,
  otherIds: readonly string[] = [],
): string {
  const isAmbiguous = (length: number) =>
    otherIds.some(otherId => otherId.startsWith(userId.slice(0, length)));
  let codeLength = MIN_ACCOUNT_CODE_LENGTH;
  while (codeLength < userId.length && isAmbiguous(codeLength)) {
    codeLength += 1;
  }
  return userId.slice(0, codeLength).toUpperCase();
}

function isDistinctField(
  profiles: readonly Profile[],
  field: (typeof DETAIL_FIELDS)[number],
): boolean {
  const keys = profiles.flatMap(({ [field]: value }) =>
    value && value.length <= MAX_DETAIL_LENGTH ? getNameKey(value) : [],
  );
  return new Set(keys).size === profiles.length;
}

const hasLeft = (profile: Profile) => profile.departure === 'left';

/**
 * The first field in which all of them differ, or else the account code. A deleted account adds no detail to a
 * current one, which is often the same person.
 */
export function getNameDetail(
  profile: Profile,
  namesakes: readonly Profile[],
): NameDetail | undefined {
  const others = namesakes.filter(other => hasLeft(other) === hasLeft(profile));
  if (others.length === 0) {
    return hasLeft(profile) && namesakes.length > 0
      ? { kind: 'formerAccount' }
      : undefined;
  }
  const kind = hasLeft(profile)
    ? undefined
    : DETAIL_FIELDS.find(field => isDistinctField([profile, ...others], field));
  if (kind === 'profession') {
    return { kind, value: profile.profession };
  }
  const value = kind && profile[kind];
  return value
    ? { kind, value }
    : {
        kind: 'accountCode',
        value: getAccountCode(
          profile.userId,
          namesakes.map(namesake => namesake.userId),
        ),
      };
}
