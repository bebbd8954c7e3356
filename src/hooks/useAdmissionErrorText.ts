import { getErrorText } from '../i18n/errors';
import { memberText } from '../i18n/groups';
import { getRejectedUserIds } from '../services/features/groups/admitEligibleUsers';
import { useLiveQuery } from './useLiveQuery';

/** Names the people whom `error` kept out of a group. Any other error has its usual text. */
export function useAdmissionErrorText(
  error: Error | null | undefined,
): string | null {
  const rejectedNames = useLiveQuery(
    ({ names }) => getRejectedUserIds(error).map(names.getPersonName),
    [error],
  );
  if (rejectedNames.length > 0) {
    return memberText.formatNotAdded(rejectedNames);
  }
  return error ? getErrorText(error) : null;
}
