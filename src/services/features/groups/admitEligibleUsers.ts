import { ProtocolError } from '@wardline/protocol';

/** The users whose admission `error` rejects. */
export function getRejectedUserIds(error: unknown): readonly string[] {
  return (error instanceof ProtocolError && error.details.userIds) || [];
}

/**
 * Repeats `admitUsers` without the users that a rejection names, and resolves to those users. If no user remains, it
 * rejects with an error that names all of `userIds`.
 */
export async function admitEligibleUsers(
  userIds: readonly string[],
  admitUsers: (eligibleIds: readonly string[]) => Promise<void>,
): Promise<string[]> {
  const eligibleIds = new Set(userIds);
  for (;;) {
    try {
      await admitUsers([...eligibleIds]);
      return userIds.filter(userId => !eligibleIds.has(userId));
    } catch (error) {
      const previousCount = eligibleIds.size;
      getRejectedUserIds(error).forEach(userId => eligibleIds.delete(userId));
      if (
        !(error instanceof ProtocolError) ||
        eligibleIds.size === previousCount
      ) {
        throw error;
      }
      if (eligibleIds.size === 0) {
        throw new ProtocolError(error.code, error.message, {
          userIds: [...userIds],
        });
      }
    }
  }
}
