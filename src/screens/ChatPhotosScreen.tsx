import { useIsFocused } from '@react-navigation/native';
import { ChatPhotoGrid } from '../components/photos/ChatPhotoGrid';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import type { MainScreenProps } from '../navigation/routes/types';
import { Screen, StackHeader } from '../ui';

export function ChatPhotosScreen({
  navigation,
  route,
}: MainScreenProps<'ChatPhotos'>) {
  const { conversationId } = route.params;
  const title = useLiveQuery(
    session => session.names.getConversationTitle(conversationId),
    [conversationId],
  );
  useScreenCaptureBlock(useIsFocused());
  return (
    <Screen testID="chat-photos-screen">
      <StackHeader title={title} onBack={navigation.goBack} />
      <ChatPhotoGrid conversationId={conversationId} />
    </Screen>
  );
}
