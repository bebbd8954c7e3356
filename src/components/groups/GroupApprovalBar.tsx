import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import { spacing } from '../../theme';
import { Notice } from '../../ui';
import { useApprovalRequests } from './useApprovalRequests';

/** Shows an admin the members that await approval. The requests themselves are in Chat info. */
export function GroupApprovalBar({
  conversationId,
}: {
  conversationId: string;
}) {
  const navigation = useMainNavigation();
  const requests = useApprovalRequests(conversationId);
  const names = useLiveQuery(
    session =>
      requests.map(request => session.names.getPersonName(request.userId)),
    [requests],
  );
  return names.length === 0 ? null : (
    <Notice
      tone="warning"
      icon={ShieldAlert}
      text={t('groups.approval.waiting', {
        people: formatNameList(names, 2),
        count: names.length,
      })}
      action={{
        label: t('groups.approval.review'),
        onPress: () => navigation.navigate('ChatInfo', { conversationId }),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.sm } });
