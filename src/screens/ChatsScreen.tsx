import { ChatList } from '../components/chats/ChatList';
import { ChatsHeader } from '../components/chats/ChatsHeader';
import { ConnectionStatus } from '../components/chats/ConnectionStatus';
import { EmptyChats } from '../components/chats/EmptyChats';
import { InviteSheet } from '../components/contacts/InviteSheet';
import { useInviteMutation } from '../hooks/useInviteMutation';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useMainNavigation } from '../hooks/useMainNavigation';
import { Screen } from '../ui';

export function ChatsScreen() {
  const navigation = useMainNavigation();
  const inviteMutation = useInviteMutation();
  const conversationIds = useLiveQuery(
    ({ chatList }) => chatList.listChatIds({ isArchived: false }),
    [],
  );

  return (
    <Screen edges={['top']} testID="chats-screen">
      <ChatsHeader
        onCompose={() => navigation.navigate('NewChat')}
        onCreateGroup={() => navigation.navigate('NewGroup')}
      />
      <ConnectionStatus />
      {conversationIds.length > 0 ? (
        <ChatList conversationIds={conversationIds} />
      ) : (
        <EmptyChats onInvite={inviteMutation.mutate} />
      )}
      <InviteSheet mutation={inviteMutation} />
    </Screen>
  );
}
