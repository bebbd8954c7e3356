import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import { getErrorText } from '../../i18n/getErrorText';
import { getRejectedUserIds } from '../../services/features/groups/admitEligibleUsers';

/** Names the users whose admission `error` rejected. Any other error has its default text. */
export function useAdmissionErrorText(
  error: Error | null | undefined,
): string | null {
  const rejectedNames = useLiveQuery(
    ({ names }) => getRejectedUserIds(error).map(names.getPersonName),
    [error],
  );
  if (rejectedNames.length > 0) {
    return t('members.notAdded', {
      people: formatNameList(rejectedNames, Infinity),
      count: rejectedNames.length,
    });
  }
  return error ? getErrorText(error) : null;
}
