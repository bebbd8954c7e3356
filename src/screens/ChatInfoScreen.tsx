import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BlockCard } from '../components/chatInfo/BlockCard';
import { ChatActionsCard } from '../components/chatInfo/ChatActionsCard';
import { ChatIdentity } from '../components/chatInfo/ChatIdentity';
import { ChatQuickActions } from '../components/chatInfo/ChatQuickActions';
import { DeleteChatCard } from '../components/chatInfo/DeleteChatCard';
import { EncryptionCard } from '../components/chatInfo/EncryptionCard';
import { ExpiryCard } from '../components/chatInfo/ExpiryCard';
import { GroupSettingsCard } from '../components/chatInfo/GroupSettingsCard';
import { LeaveGroupCard } from '../components/chatInfo/LeaveGroupCard';
import { MembersCard } from '../components/chatInfo/MembersCard';
import { ListingCard } from '../components/communities/ListingCard';
import { ApprovalCards } from '../components/groups/ApprovalCards';
import { ChatPhotosCard } from '../components/photos/ChatPhotosCard';
import { SettingsGapNotice } from '../components/gaps/SettingsGapNotice';
import { LibraryCard } from '../components/teachingLibrary/LibraryLinks';
import { TeamCard } from '../components/teams/TeamCard';
import { UrgencyLimitCard } from '../components/urgency/UrgencyLimitCard';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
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
      <StackHeader title={t('chatInfo.title')} onBack={navigation.goBack} />
      <KeyboardAwareScrollView
        key={conversationId}
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ChatIdentity conversationId={conversationId} />
        <ChatQuickActions conversationId={conversationId} />
        <ApprovalCards conversationId={conversationId} />
        <MembersCard conversationId={conversationId} />
        <ListingCard conversationId={conversationId} />
        <LibraryCard conversationId={conversationId} />
        <TeamCard conversationId={conversationId} />
        <GroupSettingsCard conversationId={conversationId} />
        <ChatPhotosCard conversationId={conversationId} />
        <SettingsGapNotice conversationId={conversationId} />
        <ExpiryCard conversationId={conversationId} />
        <UrgencyLimitCard conversationId={conversationId} />
        <EncryptionCard conversationId={conversationId} />
        <ChatActionsCard conversationId={conversationId} />
        <LeaveGroupCard conversationId={conversationId} />
        <BlockCard conversationId={conversationId} />
        <DeleteChatCard conversationId={conversationId} />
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
