import { ChatPicker } from '../components/chats/ChatPicker';
import { usePhotoMessageFlow } from '../hooks/usePhotoMessageFlow';
import { viewerText } from '../i18n/photos';
import type { MainScreenProps } from '../navigation/types';
import { getMainTimeline } from '../services/timeline/timelineStore';
import { Screen, StackHeader } from '../ui';

/** Sends a vault photo to a chat after a review, and then opens that chat, which shows its delivery state. */
export function PhotoRecipientScreen({
  navigation,
  route,
}: MainScreenProps<'PhotoRecipient'>) {
  const openPhotoMessageFlow = usePhotoMessageFlow();
  const reviewPhoto = (conversationId: string) =>
    openPhotoMessageFlow(
      getMainTimeline(conversationId),
      { vaultRefs: [route.params.photoRef] },
      {
        onDidSubmit() {
          navigation.popToTop();
          navigation.push('Conversation', { conversationId });
        },
      },
    );
  return (
    <Screen testID="photo-recipient-screen">
      <StackHeader title={viewerText.sendToChat} onBack={navigation.goBack} />
      <ChatPicker onSelect={reviewPhoto} />
    </Screen>
  );
}
