import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { BlockedPeopleLink } from '../components/contacts/BlockedPeopleLink';
import {
  buildContactListItems,
  type ContactListItem,
  LISTED_STATES,
} from '../components/contacts/buildContactListItems';
import { ContactRow } from '../components/contacts/ContactRow';
import { ContactShortcuts } from '../components/contacts/ContactShortcuts';
import { DirectoryFilterChips } from '../components/contacts/DirectoryFilterChips';
import {
  type DirectoryFilters,
  searchFilteredContacts,
} from '../components/contacts/directoryFilters';
import { DirectoryFooter } from '../components/contacts/DirectoryFooter';
import { DirectoryHeader } from '../components/contacts/DirectoryHeader';
import { InviteSheet } from '../components/contacts/InviteSheet';
import { PendingConfirmationsNotice } from '../components/contacts/PendingConfirmationsNotice';
import { useDirectoryQuery } from '../components/contacts/useDirectoryQuery';
import { useInviteMutation } from '../components/contacts/useInviteMutation';
import { ApprovalCards } from '../components/groups/ApprovalCards';
import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { TabParamList } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  Button,
  EmptyState,
  SearchField,
  SectionLabel,
  TabHeader,
  TabScreen,
  useAndroidBack,
  useTabBarInset,
  VirtualList,
} from '../ui';

export function ContactsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Contacts'>) {
  const listRef = useRef<FlashListRef<ContactListItem>>(null);
  const paddingBottom = useTabBarInset();
  const inviteMutation = useInviteMutation();
  const [searchText, setSearchText] = useState('');
  const isBrowsing = !!route.params?.isBrowsing;
  const [filters, setFilters] = useState<DirectoryFilters>({});
  const query = searchText.trim();
  const isReadOnly = useIsReadOnly();
  const isDirectoryOpen =
    !isReadOnly &&
    (isBrowsing ||
      query !== '' ||
      !!filters.isOnCall ||
      !!filters.organisation);
  const directory = useDirectoryQuery(isDirectoryOpen ? query : null, filters);

  const items = useLiveQuery(
    session =>
      buildContactListItems(
        isDirectoryOpen
          ? searchFilteredContacts(session, query, filters)
          : session.contacts.searchContacts(LISTED_STATES, query),
        isDirectoryOpen
          ? directory.profiles.map(
              profile =>
                session.contacts.getContact(profile.userId) ?? {
                  profile,
                  state: 'none',
                },
            )
          : null,
      ),
    [query, filters, isDirectoryOpen, directory.profiles],
  );

  function changeFilters(changes: DirectoryFilters): void {
    setFilters({ ...filters, ...changes });
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function closeDirectory(): void {
    Keyboard.dismiss();
    changeSearchText('');
    navigation.setParams({ isBrowsing: false });
    setFilters({});
  }

  useAndroidBack(useIsFocused() && isDirectoryOpen, closeDirectory);

  // A filter left from an earlier search would hide results of the next.
  if (!isDirectoryOpen && filters.profession) {
    setFilters({});
  }

  function renderItem({ item }: { item: ContactListItem }) {
    switch (item.type) {
      case 'label':
        return <SectionLabel inset="list">{item.text}</SectionLabel>;
      case 'person':
        return (
          <ContactRow
            profile={item.profile}
            state={item.state}
            directoryProfiles={directory.profiles}
          />
        );
      case 'shortcuts':
        return isReadOnly ? null : (
          <ContactShortcuts
            onInvite={inviteMutation.mutate}
            onBrowseDirectory={() => navigation.setParams({ isBrowsing: true })}
          />
        );
      case 'directoryHeader':
        return (
          <DirectoryHeader
            profession={filters.profession}
            onProfessionChange={profession => changeFilters({ profession })}
          />
        );
    }
  }

  return (
    <TabScreen testID="contacts-screen">
      <TabHeader
        title={t('contacts.title')}
        actions={
          isDirectoryOpen && (
            <Button
              label={t('common.done')}
              variant="text"
              size="medium"
              onPress={closeDirectory}
            />
          )
        }
      >
        <SearchField
          label={t('contacts.search')}
          value={searchText}
          onChangeText={changeSearchText}
        />
      </TabHeader>
      {!isReadOnly && (
        <DirectoryFilterChips filters={filters} onChange={changeFilters} />
      )}
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          isDirectoryOpen || isReadOnly ? null : (
            <>
              <PendingConfirmationsNotice />
              <ApprovalCards />
            </>
          )
        }
        ListFooterComponent={
          isDirectoryOpen ? (
            <DirectoryFooter
              directory={directory}
              hasResults={items.at(-1)?.type === 'person'}
              onInvite={inviteMutation.mutate}
            />
          ) : (
            <>
              {!items.some(item => item.type === 'person') && (
                <EmptyState
                  icon={UsersRound}
                  title={
                    query === ''
                      ? t('contacts.emptyTitle')
                      : t('contacts.noMatchTitle')
                  }
                  body={
                    isReadOnly
                      ? t('app.replacedBanner')
                      : t('contacts.emptyBody')
                  }
                  style={styles.emptyState}
                />
              )}
              <BlockedPeopleLink />
            </>
          )
        }
        onEndReached={directory.loadNextPage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
      <InviteSheet mutation={inviteMutation} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingVertical: spacing.xxl },
});
