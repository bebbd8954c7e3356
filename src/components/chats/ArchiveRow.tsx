import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Row } from '../../ui';

export function ArchiveRow() {
  const navigation = useMainNavigation();
  const { chatCount, unreadCount } = useLiveQuery(
    ({ chatList }) => ({
      chatCount: chatList.listChatIds({ isArchived: true }).length,
      unreadCount: chatList.listChatIds({ isArchived: true, filter: 'unread' })
        .length,
    }),
    [],
  );
  return (
    chatCount > 0 && (
      <View style={styles.row}>
        <Card>
          <Row
            title={t('chatList.archived')}
            icon={Archive}
            iconColor="teal"
            value={
              unreadCount > 0
                ? t('chatList.archiveUnreadCount', { count: unreadCount })
                : t('chatList.chatCount', { count: chatCount })
            }
            onPress={() => navigation.navigate('ArchivedChats')}
          />
        </Card>
      </View>
    )
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
