import type { Contact } from '@wardline/protocol';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Button, Card } from '../../ui';
import type { ContactActions } from '../people/useContactActions';
import { useImmediateMessage } from '../people/useImmediateMessage';
import { useOpenDirectConversationMutation } from '../people/useOpenDirectConversationMutation';
import { NewPhoneRequest } from './NewPhoneRequest';
import { RequestButtons } from './RequestButtons';
import { RetryNotice } from './RetryNotice';

const CHOICES = {
  none: ['connect'],
  incoming: ['decline', 'accept'],
  outgoing: ['withdraw'],
  blocked: ['unblock'],
} as const;

function ColleagueButtons({
  contact: { profile, phone },
}: {
  contact: Contact;
}) {
  const startCall = usePhoneCall();
  const conversationMutation = useOpenDirectConversationMutation();
  const openConversation = () => conversationMutation.mutate(profile.userId);
  return (
    <View>
      <View style={styles.buttons}>
        <Button
          label={t('contacts.message')}
          icon={MessageCircle}
          isLoading={conversationMutation.isPending}
          onPress={openConversation}
          style={styles.button}
        />
        {phone !== null && (
          <Button
            label={t('contacts.call')}
            icon={Phone}
            variant="secondary"
            onPress={() => startCall(phone)}
            style={styles.button}
          />
        )}
      </View>
      <RetryNotice
        error={conversationMutation.error}
        onRetry={openConversation}
      />
    </View>
  );
}

interface ProfileActionsProps {
  userId: string;
  contact: Contact | undefined;
  actions: ContactActions;
}

export function ProfileActions({
  userId,
  contact,
  actions,
}: ProfileActionsProps) {
  const immediateMessage = useImmediateMessage(
    userId,
    !contact || contact.state === 'outgoing',
  );
  if (immediateMessage.isAvailable || immediateMessage.isPending) {
    return (
      <Card isPadded style={styles.card}>
        <AppText variant="secondary" tone="secondary" align="center">
          {t('teams.messageNote')}
        </AppText>
        <Button
          label={t('contacts.message')}
          icon={MessageCircle}
          size="medium"
          isLoading={immediateMessage.isPending}
          onPress={immediateMessage.openConversation}
        />
      </Card>
    );
  }
  if (contact?.state === 'accepted') {
    return <ColleagueButtons contact={contact} />;
  }
  // Call is omitted, because it would reach the unconfirmed device.
  if (contact?.state === 'unconfirmed') {
    return <NewPhoneRequest userId={contact.profile.userId} />;
  }
  const state = contact?.state ?? 'none';
  return (
    <Card isPadded style={styles.card}>
      <AppText variant="secondary" tone="secondary" align="center">
        {t(`profile.stateNotes.${state}`)}
      </AppText>
      <RequestButtons choices={CHOICES[state]} actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardMargin,
  },
  button: { flexGrow: 1, minWidth: '45%' },
});
