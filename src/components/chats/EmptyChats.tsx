import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { ScrollView, StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { chatsText } from '../../i18n/chats';
import { inviteText } from '../../i18n/invites';
import { EmptyState, useTabBarInset } from '../../ui';
import { PendingConfirmationsNotice } from '../contacts/PendingConfirmationsNotice';

export function EmptyChats({ onInvite }: { onInvite: () => void }) {
  const navigation = useMainNavigation();
  const paddingBottom = useTabBarInset();
  const hasColleagues = useLiveQuery(
    ({ contacts }) =>
      contacts.listContacts().some(({ state }) => state === 'accepted'),
    [],
  );
  const inviteAction = { label: inviteText.invite, onPress: onInvite };
  const content = hasColleagues
    ? {
        body: chatsText.emptyBodyWithColleagues,
        action: {
          label: chatsText.startChat,
          onPress: () => navigation.navigate('NewChat'),
        },
        secondaryAction: inviteAction,
      }
    : {
        body: chatsText.emptyBody,
        action: inviteAction,
        secondaryAction: {
          label: inviteText.redeem,
          onPress: () => navigation.navigate('RedeemInvite'),
        },
      };

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <PendingConfirmationsNotice />
      <EmptyState
        icon={MessagesSquare}
        title={chatsText.emptyTitle}
        {...content}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
