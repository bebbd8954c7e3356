import { ChatPicker } from '../components/chats/ChatPicker';
import { secondOpinionText } from '../i18n/cases';
import type { MainScreenProps } from '../navigation/types';
import { NOTES_CONVERSATION_ID } from '../services/messaging/conversations/conversationStore';
import { Screen, StackHeader } from '../ui';

export function SecondOpinionRecipientScreen({
  navigation,
  route: { params: source },
}: MainScreenProps<'SecondOpinionRecipient'>) {
  return (
    <Screen testID="second-opinion-recipient-screen">
      <StackHeader
        title={secondOpinionText.chooseChat}
        onBack={navigation.goBack}
      />
      <ChatPicker
        excludedIds={[source.conversationId, NOTES_CONVERSATION_ID]}
        onSelect={conversationId =>
          navigation.navigate('SecondOpinionReview', { source, conversationId })
        }
      />
    </Screen>
  );
}
