import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Card, Row } from '../../ui';
import { useChatActions } from '../chats/useChatActions';

/** The alternative to a long press on the conversation's row. A conversation without entries has no row. */
export function ChatActionsCard({
  conversationId,
}: {
  conversationId: string;
}) {
  const actions = useChatActions(conversationId);
  const isListed = useLiveQuery(
    ({ conversationActivity }) =>
      conversationActivity.listConversationIds().includes(conversationId),
    [conversationId],
  );
  return (
    isListed && (
      <Card>
        {actions.map(({ label, ...rowProps }, index) => (
          <Row key={index} {...rowProps} title={label} hasChevron={false} />
        ))}
      </Card>
    )
  );
}
