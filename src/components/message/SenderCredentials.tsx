import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardline/protocol';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { StatusPill } from '../../ui';

interface Credentials {
  readonly senderId: string;
  readonly label: string;
  readonly isVerified: boolean;
}

/**
 * Null outside a community. The badge covers only the name and the profession of the server's profile, so the label
 * has neither the specialisation nor the profession that a message claims.
 */
export function getSenderCredentials(
  { conversations, profiles }: ScreenSession,
  conversationId: string,
  senderId: string,
): Credentials | null {
  const profile =
    conversations.isCommunity(conversationId) && profiles.getProfile(senderId);
  if (!profile) {
    return null;
  }
  const { profession, isVerified } = profile;
  const label = t('communities.credentials', {
    profession:
      profession === 'other'
        ? t('names.otherProfession')
        : t(`names.professions.${profession}`),
    badge: isVerified ? t('contacts.verified') : t('contacts.selfDeclared'),
  });
  return { senderId, label, isVerified };
}

/** Screen readers get `label` from the message. Refreshes the profile, because only connections are told of a change. */
export function SenderCredentials({
  senderId,
  label,
  isVerified,
}: Credentials) {
  const { profiles } = useSession();
  useQuery({
    queryKey: ['senderProfileRefresh', senderId],
    queryFn() {
      profiles.enqueueProfileRequests([senderId]);
      return null;
    },
    staleTime: 5 * MINUTE_MS,
  });
  return (
    <View aria-hidden style={styles.line}>
      <StatusPill
        label={label}
        {...(isVerified && { tone: 'success', icon: BadgeCheck })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', marginBottom: spacing.xs },
});
