import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet } from 'react-native';
import { ChatList } from '../components/chats/ChatList';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import { AppText, EmptyState, Screen, StackHeader } from '../ui';

export function ArchivedChatsScreen({
  navigation,
}: MainScreenProps<'ArchivedChats'>) {
  const conversationIds = useLiveQuery(
    ({ chatList }) => chatList.listChatIds({ isArchived: true }),
    [],
  );
  return (
    <Screen testID="archived-chats-screen">
      <StackHeader title={t('chatList.archived')} onBack={navigation.goBack} />
      <ChatList
        conversationIds={conversationIds}
        ListHeaderComponent={
          <AppText
            variant="subtitle"
            tone="secondary"
            align="center"
            style={styles.explanation}
          >
            {t('chatList.archiveExplanation')}
          </AppText>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Archive}
            title={t('chatList.emptyArchiveTitle')}
            body={t('chatList.emptyArchiveBody')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: {
    paddingHorizontal: spacing.formMargin,
    paddingBottom: spacing.md,
  },
});
