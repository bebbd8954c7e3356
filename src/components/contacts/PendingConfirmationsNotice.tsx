import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { safetyCodeText } from '../../i18n/chatInfo';
import { reregistrationText } from '../../i18n/contacts';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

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
      title={reregistrationText.pendingTitle}
      text={reregistrationText.formatPending(counts)}
      action={{
        label: safetyCodeText.showOwn,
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
