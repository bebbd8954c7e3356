import type { Draft } from '../../services/messaging/drafts/drafts';
import { MentionNotices } from '../mentions/MentionNotices';
import { UrgentDraftBar } from '../urgency/UrgentDraftBar';

interface DraftNoticesProps {
  conversationId: string;
  draft: Pick<Draft, 'isUrgent' | 'mentionedUserIds'>;
  /** For a screen whose fields or photo need the height. */
  isCompact?: boolean;
  onCancelUrgency: () => void;
}

/** What the user must know before sending. It is shown above every button that sends new content. */
export function DraftNotices({
  conversationId,
  draft,
  isCompact,
  onCancelUrgency,
}: DraftNoticesProps) {
  return (
    <>
      {draft.mentionedUserIds.length > 0 && (
        <MentionNotices
          conversationId={conversationId}
          userIds={draft.mentionedUserIds}
          isCompact={isCompact}
        />
      )}
      {draft.isUrgent && (
        <UrgentDraftBar
          conversationId={conversationId}
          isCompact={isCompact}
          mentionedUserIds={draft.mentionedUserIds}
          onCancel={onCancelUrgency}
        />
      )}
    </>
  );
}
