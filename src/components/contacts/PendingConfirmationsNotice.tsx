import type { Account } from '@wardline/protocol';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Notice } from '../../ui';
import { useOwnSafetyCode } from '../people/useOwnSafetyCode';

function describePending({
  colleagueCount,
  groupCount,
}: Account['pendingConfirmations']): string {
  if (colleagueCount === 0) {
    return t('reregistration.pendingGroups', { count: groupCount });
  }
  if (groupCount === 0) {
    return t('reregistration.pendingColleagues', { count: colleagueCount });
  }
  // i18next selects a plural form for one number only.
  return t(
    groupCount === 1
      ? 'reregistration.pendingColleaguesAndOneGroup'
      : 'reregistration.pendingColleaguesAndGroups',
    { count: colleagueCount, groupCount },
  );
}

/** Shows counts and no names, because the number may have a new owner. `isCompact` leaves room for a list below it. */
export function PendingConfirmationsNotice({ isCompact = false }) {
  const showOwnSafetyCode = useOwnSafetyCode();
  const { dismissLostConnections } = useSession().profiles;
  const { counts, lostCount } = useLiveQuery(
    ({ profiles }) => ({
      counts: profiles.getAccount()?.pendingConfirmations,
      lostCount: profiles.countNewLostConnections(),
    }),
    [],
  );
  if (useIsReadOnly()) {
    return null;
  }
  return (
    <>
      {lostCount > 0 && (
        <Notice
          tone="warning"
          title={t('reregistration.lostTitle', { count: lostCount })}
          text={t('reregistration.lostText')}
          action={{
            label: t('reregistration.dismiss'),
            onPress: () => saveOrShowError(dismissLostConnections),
          }}
          style={styles.notice}
        />
      )}
      {counts && counts.colleagueCount + counts.groupCount > 0 && (
        <Notice
          tone="accent"
          icon={Hourglass}
          text={describePending(counts)}
          {...(!isCompact && {
            title: t('reregistration.pendingTitle'),
            action: {
              label: t('safetyCode.showOwn'),
              onPress: () => showOwnSafetyCode(),
            },
          })}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.cardMargin, marginVertical: spacing.xs },
});
