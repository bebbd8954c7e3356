import type { Profile } from '@wardline/protocol';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { AppText, Button, type ButtonProps, InlineError } from '../../ui';
import { useContactActions } from '../people/useContactActions';
import { useOpenDirectConversationMutation } from '../people/useOpenDirectConversationMutation';
import { useProfileName } from '../people/useProfileName';

function CoverButton({ profile }: { profile: Profile }) {
  const { userId } = profile;
  const name = useProfileName(profile);
  const actions = useContactActions(profile, name);
  const conversationMutation = useOpenDirectConversationMutation();
  const state = useLiveQuery(
    ({ contacts }) => contacts.getContact(userId)?.state,
    [userId],
  );
  const error = conversationMutation.error ?? actions.error;
  if (state === 'blocked') {
    return null;
  }
  if (state === 'outgoing') {
    return (
      <AppText variant="subtitle" tone="secondary">
        {t('availability.coverRequestSent')}
      </AppText>
    );
  }
  const action = state === 'incoming' ? 'accept' : 'connect';
  const buttonProps: ButtonProps =
    state === 'accepted' || state === 'unconfirmed'
      ? {
          label: t('contacts.messageLabel', { name }),
          isLoading: conversationMutation.isPending,
          onPress: () => conversationMutation.mutate(userId),
        }
      : {
          ...actions.getButtonProps(action),
          label: t(`contacts.actions.${action}.namedLabel`, { name }),
        };
  return (
    <>
      <Button
        {...buttonProps}
        variant="inverted"
        size="small"
        style={styles.button}
      />
      <InlineError text={error && getErrorText(error)} />
    </>
  );
}

/** Opens a conversation with the covering colleague, or first sends a connection request. */
export function CoverAction({ userId }: { userId: string }) {
  const { profiles, scheduler } = useSession();
  const profile = useLiveQuery(
    session => session.profiles.getProfile(userId),
    [userId],
  );
  useEffect(
    () => scheduler.runInBackground(() => profiles.requestProfiles([userId])),
    [profiles, scheduler, userId],
  );
  return profile ? <CoverButton profile={profile} /> : null;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
