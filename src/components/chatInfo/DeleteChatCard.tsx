import { useMainNavigation } from '../../hooks/useMainNavigation';
import { Card, Row } from '../../ui';
import { useDeleteChatAction } from '../chats/useDeleteChatAction';

export function DeleteChatCard({ conversationId }: { conversationId: string }) {
  const navigation = useMainNavigation();
  const action = useDeleteChatAction(
    conversationId,
    () => navigation.isFocused() && navigation.popToTop(),
  );
  if (!action) {
    return null;
  }
  const { label, ...rowProps } = action;
  return (
    <Card>
      <Row {...rowProps} title={label} />
    </Card>
  );
}
