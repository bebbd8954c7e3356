import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import type { TimelineRef } from '../../services/messaging/model/types';
import { DraftNotices } from '../sendForm/DraftNotices';

/** The notices of the composer's draft, for a photo review whose caption is that draft. */
export function CaptionNotices({ timeline }: { timeline: TimelineRef }) {
  const { drafts } = useSession();
  const draft = useLiveQuery(
    session => session.drafts.getDraft(timeline),
    [timeline],
  );
  return (
    <DraftNotices
      conversationId={timeline.conversationId}
      draft={draft}
      isCompact
      onCancelUrgency={() =>
        saveOrShowError(() => drafts.updateDraft(timeline, { isUrgent: false }))
      }
    />
  );
}
