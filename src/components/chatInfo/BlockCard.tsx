import type { Profile } from '@wardline/protocol';
import Ban from 'lucide-react-native/icons/ban';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Card, Row } from '../../ui';
import { RetryNotice } from '../contacts/RetryNotice';
import { useContactActions } from '../people/useContactActions';
import { useProfileName } from '../people/useProfileName';

function BlockRow({ profile }: { profile: Profile }) {
  const actions = useContactActions(profile, useProfileName(profile));
  const isBlocked = useLiveQuery(
    ({ contacts }) => contacts.isBlocked(profile.userId),
    [profile.userId],
  );
  const button = actions.getButtonProps(isBlocked ? 'unblock' : 'block');
  return (
    <Card>
      <Row
        title={button['aria-label'] ?? button.label}
        icon={Ban}
        isDestructive={!isBlocked}
        hasChevron={false}
        isLoading={button.isLoading}
        onPress={button.onPress}
      />
      <RetryNotice error={actions.error} onRetry={actions.retryAction} />
    </Card>
  );
}

/** Renders nothing unless the conversation is direct. */
export function BlockCard({ conversationId }: { conversationId: string }) {
  const profile = useLiveQuery(
    ({ conversations, profiles }) => {
      const { peerId } = conversations.getConversation(conversationId);
      return peerId ? profiles.getProfile(peerId) : undefined;
    },
    [conversationId],
  );
  return profile ? <BlockRow profile={profile} /> : null;
}
