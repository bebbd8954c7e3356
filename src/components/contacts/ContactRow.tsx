import type { Contact, Profile } from '@wardline/protocol';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button, IconButton, PersonRow } from '../../ui';
import { AvailabilityPill } from '../availability/AvailabilityPill';
import { describeProfile } from '../people/describeProfile';
import { useContactActions } from '../people/useContactActions';
import { useImmediateMessage } from '../people/useImmediateMessage';
import { useOpenDirectConversationMutation } from '../people/useOpenDirectConversationMutation';
import { NewPhoneRequest } from './NewPhoneRequest';
import { RequestButtons } from './RequestButtons';
import { RetryNotice } from './RetryNotice';
import { RowSpinner } from './RowSpinner';

export interface ContactRowProps {
  profile: Profile;
  /** `none` is a user from the directory who is not a contact. */
  state: Contact['state'] | 'none';
  /** The directory results in the same list, which may hold namesakes. */
  directoryProfiles?: readonly Profile[];
}

const INLINE_ACTIONS = {
  none: 'connect',
  outgoing: 'withdraw',
  blocked: 'unblock',
} as const;

/** The subtitle of an unconnected user always starts with the verification, so that profile text cannot imitate it. */
function getSubtitle({ profile, state }: ContactRowProps): string {
  const description = describeProfile(profile);
  if (state === 'none' || state === 'incoming') {
    return `${profile.isVerified ? t('contacts.verified') : t('contacts.selfDeclared')} · ${description}`;
  }
  return state === 'outgoing'
    ? `${t('contacts.requestSent')} · ${description}`
    : description;
}

/** A user with the actions that fit `state`. Pressing the row opens the profile. */
export const ContactRow = memo(function ContactRow({
  profile,
  state,
  directoryProfiles,
}: ContactRowProps) {
  const { userId } = profile;
  const name = useLiveQuery(
    ({ names }) => names.getProfileName(profile, directoryProfiles),
    [profile, directoryProfiles],
  );
  const { profiles } = useSession();
  const navigation = useMainNavigation();
  const actions = useContactActions(profile, name);
  const conversationMutation = useOpenDirectConversationMutation();
  const isConversationMutationCurrent =
    conversationMutation.variables === userId;
  const openConversation = () => conversationMutation.mutate(userId);

  const immediateMessage = useImmediateMessage(userId, false);
  // Derived from the profile, so that a list makes no forecast request for each row.
  const acceptsAtOnce =
    profile.availability?.onCall?.acceptsVerified &&
    profiles.getAccount()?.profile?.isVerified;

  function openProfile(): void {
    if (state === 'none') {
      profiles.saveProfiles([profile]);
    }
    navigation.navigate('ColleagueProfile', { userId });
  }

  function renderMessageButton(isPending: boolean, onPress: () => void) {
    return isPending ? (
      <RowSpinner />
    ) : (
      <IconButton
        icon={MessageCircle}
        iconSize={19}
        variant="filled"
        label={t('contacts.messageLabel', { name })}
        onPress={onPress}
      />
    );
  }

  function renderAction() {
    if (state === 'none' && acceptsAtOnce) {
      return renderMessageButton(
        immediateMessage.isPending,
        immediateMessage.openConversation,
      );
    }
    switch (state) {
      case 'incoming':
      case 'unconfirmed':
        return null;
      case 'accepted':
        return renderMessageButton(
          isConversationMutationCurrent && conversationMutation.isPending,
          openConversation,
        );
      default:
        return (
          <Button
            size="small"
            variant="secondary"
            {...actions.getButtonProps(INLINE_ACTIONS[state])}
          />
        );
    }
  }

  if (state === 'unconfirmed') {
    return <NewPhoneRequest userId={userId} />;
  }
  return (
    <View testID={`contact-${state}`}>
      <PersonRow
        id={userId}
        name={name}
        subtitle={getSubtitle({ profile, state })}
        detail={<AvailabilityPill profile={profile} />}
        action={renderAction()}
        onPress={openProfile}
      />
      {state === 'incoming' && (
        <View style={styles.requestButtons}>
          <RequestButtons
            choices={['block', 'decline', 'accept']}
            actions={actions}
          />
        </View>
      )}
      <RetryNotice error={actions.error} onRetry={actions.retryAction} />
      {isConversationMutationCurrent && (
        <RetryNotice
          error={conversationMutation.error}
          onRetry={openConversation}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  requestButtons: {
    paddingHorizontal: spacing.listMargin,
    paddingBottom: spacing.sm,
  },
});
