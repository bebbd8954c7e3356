import { ScrollView } from 'react-native';
import { useGroupMembers } from '../../hooks/useGroupMembers';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { AvailabilityNotice } from '../availability/AvailabilityNotice';

interface MentionNoticesProps {
  conversationId: string;
  userIds: readonly string[];
}

function NoticeList({ conversationId, userIds }: MentionNoticesProps) {
  // Refreshes every member's availability, also for a name that was typed without the suggestions.
  useGroupMembers(conversationId);
  const maxHeight = useIsWindowShort() ? 110 : 180;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={{ maxHeight }}
    >
      {userIds.map(userId => (
        <AvailabilityNotice key={userId} userId={userId} />
      ))}
    </ScrollView>
  );
}

/** A notice for each mentioned member who is away. */
export function MentionNotices(props: MentionNoticesProps) {
  return props.userIds.length > 0 && <NoticeList {...props} />;
}
