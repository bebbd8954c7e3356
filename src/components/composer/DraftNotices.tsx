import type { Draft } from '../../services/messaging/drafts';
import { MentionNotices } from '../mentions/MentionNotices';
import { UrgentDraftBar } from '../urgency/UrgentDraftBar';

interface DraftNoticesProps {
  conversationId: string;
  draft: Pick<Draft, 'isUrgent' | 'mentionedUserIds'>;
  onCancelUrgency: () => void;
}

/** What the user must know before sending. It is shown above every button that sends new content. */
export function DraftNotices({
  conversationId,
  draft,
  onCancelUrgency,
}: DraftNoticesProps) {
  return (
    <>
      <MentionNotices
        conversationId={conversationId}
        userIds={draft.mentionedUserIds}
      />
      {draft.isUrgent && (
        <UrgentDraftBar
          conversationId={conversationId}
          onCancel={onCancelUrgency}
        />
      )}
    </>
  );
}
