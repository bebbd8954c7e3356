import type { Account } from '@wardline/protocol';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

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

/** Shows counts and no names, because the number may have a new owner. */
export function PendingConfirmationsNotice() {
  const navigation = useMainNavigation();
  const { userId, identityPublicKey } = useSession().identity;
  const counts = useLiveQuery(
    ({ profiles }) => profiles.getAccount()?.pendingConfirmations,
    [],
  );
  if (!counts || counts.colleagueCount + counts.groupCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon={Hourglass}
      title={t('reregistration.pendingTitle')}
      text={describePending(counts)}
      action={{
        label: t('safetyCode.showOwn'),
        onPress: () =>
          navigation.navigate('SafetyCode', { userId, identityPublicKey }),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.cardMargin, marginVertical: spacing.xs },
});
