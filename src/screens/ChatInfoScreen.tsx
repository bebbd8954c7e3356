import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ChatActionsCard } from '../components/chats/ChatActionsCard';
import { ExpiryCard } from '../components/chats/ExpiryCard';
import { ApprovalCards } from '../components/groups/ApprovalCards';
import { BlockCard } from '../components/groups/BlockCard';
import { ChatIdentity } from '../components/groups/ChatIdentity';
import { ChatQuickActions } from '../components/groups/ChatQuickActions';
import { EncryptionCard } from '../components/groups/EncryptionCard';
import { LeaveGroupCard } from '../components/groups/LeaveGroupCard';
import { MembersCard } from '../components/groups/MembersCard';
import { ChatPhotosCard } from '../components/photos/ChatPhotosCard';
import { UrgencyLimitCard } from '../components/urgency/UrgencyLimitCard';
import { chatInfoText } from '../i18n/chatInfo';
import type { MainScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { Screen, StackHeader } from '../ui';

/** Space under the caret for the rename form's hint and buttons. */
const CARET_CLEARANCE = 120;

/** Each card reads its own state, and renders nothing where it does not apply. */
export function ChatInfoScreen({
  navigation,
  route,
}: MainScreenProps<'ChatInfo'>) {
  const { conversationId } = route.params;
  return (
    <Screen background="grouped" testID="chat-info-screen">
      <StackHeader title={chatInfoText.title} onBack={navigation.goBack} />
      <KeyboardAwareScrollView
        key={conversationId}
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ChatIdentity conversationId={conversationId} />
        <ChatQuickActions conversationId={conversationId} />
        <ApprovalCards conversationId={conversationId} />
        <ChatPhotosCard conversationId={conversationId} />
        <ExpiryCard conversationId={conversationId} />
        <UrgencyLimitCard conversationId={conversationId} />
        <EncryptionCard conversationId={conversationId} />
        <MembersCard conversationId={conversationId} />
        <ChatActionsCard conversationId={conversationId} />
        <LeaveGroupCard conversationId={conversationId} />
        <BlockCard conversationId={conversationId} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
