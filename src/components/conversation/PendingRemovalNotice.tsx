import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

/** Shows why messages to a group are queued after a restore of the server has lost a removal. */
export function PendingRemovalNotice({
  conversationId,
}: {
  conversationId: string;
}) {
  const people = useLiveQuery(
    ({ conversations, names }) =>
      formatNameList(
        conversations
          .listExcludedUserIds(conversationId)
          .map(userId => names.getPersonName(userId)),
      ),
    [conversationId],
  );
  return (
    <Notice
      tone="warning"
      text={t('composer.removalPending', { people })}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.sm } });
