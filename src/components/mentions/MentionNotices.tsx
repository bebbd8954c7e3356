import { ScrollView } from 'react-native';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { isAway } from '../../services/account/availability/availability';
import { AppText } from '../../ui';
import { AvailabilityNotice } from '../availability/AvailabilityNotice';
import { useAvailability } from '../availability/useAvailability';
import { useGroupMembers } from '../groups/useGroupMembers';

/** Each ends inside a line or card, which shows that the list scrolls. */
const MAX_HEIGHTS = { compact: 44, shortWindow: 110, default: 180 };

interface MentionNoticesProps {
  conversationId: string;
  userIds: readonly string[];
  /** Shows a line instead of a card for each member. */
  isCompact?: boolean;
}

function AwayLine({ userId }: { userId: string }) {
  return (
    <AppText role="status" variant="subtitle" weight="600">
      {useAvailability(userId)?.namedStatusText}
    </AppText>
  );
}

/** A notice for each mentioned member who is away. */
export function MentionNotices({
  conversationId,
  userIds,
  isCompact,
}: MentionNoticesProps) {
  // Refreshes every member's availability, also for a name that was typed without the suggestions.
  useGroupMembers(conversationId);
  const cardLayout = useIsWindowShort() ? 'shortWindow' : 'default';
  const awayUserIds = useLiveQuery(
    ({ profiles, availability }) =>
      userIds.filter(userId => {
        const profile = profiles.getProfile(userId);
        const current = profile && availability.getAvailability(profile);
        return current && isAway(current);
      }),
    [userIds],
  );
  const MemberNotice = isCompact ? AwayLine : AvailabilityNotice;
  return (
    awayUserIds.length > 0 && (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        style={{ maxHeight: MAX_HEIGHTS[isCompact ? 'compact' : cardLayout] }}
      >
        {awayUserIds.map(userId => (
          <MemberNotice key={userId} userId={userId} />
        ))}
      </ScrollView>
    )
  );
}
