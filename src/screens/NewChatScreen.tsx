import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DiscoverRow } from '../components/contacts/DiscoverRow';
import { InviteSheet } from '../components/contacts/InviteSheet';
import { RetryNotice } from '../components/contacts/RetryNotice';
import { RowSpinner } from '../components/contacts/RowSpinner';
import { useInviteMutation } from '../components/contacts/useInviteMutation';
import { describeProfile } from '../components/people/describeProfile';
import { useOpenDirectConversationMutation } from '../components/people/useOpenDirectConversationMutation';
import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { NOTES_CONVERSATION_ID } from '../services/messaging/conversations/conversationStore';
import { spacing } from '../theme';
import {
  Card,
  EmptyState,
  PersonRow,
  Row,
  Screen,
  SearchField,
  SectionLabel,
  StackHeader,
  VirtualList,
} from '../ui';

export function NewChatScreen({ navigation }: MainScreenProps<'NewChat'>) {
  const [query, setQuery] = useState('');
  const inviteMutation = useInviteMutation();
  const {
    mutate: openConversation,
    variables: selectedUserId,
    isPending,
    error,
  } = useOpenDirectConversationMutation('replace');
  const colleagues = useLiveQuery(
    ({ contacts, names }) =>
      contacts
        .searchContacts(['accepted', 'unconfirmed'], query)
        .map(contact => ({
          ...contact,
          name: names.getProfileName(contact.profile),
        })),
    [query],
  );
  const isReadOnly = useIsReadOnly();
  const isSearching = query.trim() !== '';

  return (
    <Screen testID="new-chat-screen">
      <StackHeader title={t('chats.newChat')} onBack={navigation.goBack} />
      <SearchField
        label={t('chats.searchColleagues')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {selectedUserId !== undefined && (
        <RetryNotice
          error={error}
          onRetry={() => openConversation(selectedUserId)}
        />
      )}
      <VirtualList
        data={colleagues}
        keyExtractor={contact => contact.profile.userId}
        renderItem={({ item: { profile, name, state } }) => (
          <PersonRow
            id={profile.userId}
            name={name}
            subtitle={
              state === 'accepted'
                ? describeProfile(profile)
                : t('reregistration.needsConfirmation')
            }
            trailing={
              isPending && selectedUserId === profile.userId && <RowSpinner />
            }
            onPress={() =>
              state === 'accepted'
                ? openConversation(profile.userId)
                : navigation.navigate('ColleagueProfile', {
                    userId: profile.userId,
                  })
            }
          />
        )}
        ListHeaderComponent={
          isSearching || isReadOnly ? null : (
            <>
              <Card>
                <Row
                  title={t('groups.newGroup')}
                  icon={UsersRound}
                  iconColor="blue"
                  onPress={() => navigation.navigate('NewGroup')}
                />
                <DiscoverRow />
                <Row
                  title={t('invites.invite')}
                  icon={UserRoundPlus}
                  iconColor="violet"
                  onPress={inviteMutation.mutate}
                />
                <Row
                  title={t('names.notes')}
                  subtitle={t('conversation.notesSubtitle')}
                  icon={NotebookPen}
                  iconColor="teal"
                  onPress={() =>
                    navigation.replace('Conversation', {
                      conversationId: NOTES_CONVERSATION_ID,
                    })
                  }
                />
              </Card>
              {colleagues.length > 0 && (
                <SectionLabel inset="list">
                  {t('contacts.colleagues')}
                </SectionLabel>
              )}
            </>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={UserRoundSearch}
            title={
              isSearching
                ? t('contacts.noMatchTitle')
                : t('contacts.emptyTitle')
            }
            body={t('contacts.noMatchBody')}
            action={{
              label: t('contacts.openContacts'),
              variant: 'secondary',
              onPress: () => navigation.popTo('Tabs', { screen: 'Contacts' }),
            }}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <InviteSheet mutation={inviteMutation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.listMargin, paddingBottom: spacing.sm },
});
