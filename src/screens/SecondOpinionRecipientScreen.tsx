import { ChatPicker } from '../components/chats/ChatPicker';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { NOTES_CONVERSATION_ID } from '../services/messaging/conversations/conversationStore';
import { Screen, StackHeader } from '../ui';

export function SecondOpinionRecipientScreen({
  navigation,
  route: { params: source },
}: MainScreenProps<'SecondOpinionRecipient'>) {
  return (
    <Screen testID="second-opinion-recipient-screen">
      <StackHeader
        title={t('secondOpinion.chooseChat')}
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
