import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';
import { ContactRow } from '../components/contacts/ContactRow';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import { EmptyState, Notice, Screen, StackHeader, VirtualList } from '../ui';

export function BlockedPeopleScreen({
  navigation,
}: MainScreenProps<'BlockedPeople'>) {
  const blockedContacts = useLiveQuery(
    ({ contacts }) => contacts.searchContacts(['blocked']),
    [],
  );
  const concealedCount = useLiveQuery(
    ({ profiles }) => profiles.getAccount()?.concealedBlockCount ?? 0,
    [],
  );
  return (
    <Screen>
      <StackHeader
        title={t('contacts.blockedPeople')}
        onBack={navigation.goBack}
      />
      {concealedCount > 0 && (
        <Notice
          tone="accent"
          icon={Ban}
          text={t('contacts.concealedBlocks', { count: concealedCount })}
          style={styles.notice}
        />
      )}
      {blockedContacts.length + concealedCount > 0 ? (
        <VirtualList
          data={blockedContacts}
          keyExtractor={contact => contact.profile.userId}
          renderItem={({ item }) => (
            <ContactRow profile={item.profile} state={item.state} />
          )}
          ListHeaderComponent={
            <Notice
              text={t('contacts.blockedExplanation')}
              style={styles.notice}
            />
          }
        />
      ) : (
        <EmptyState
          icon={Ban}
          title={t('contacts.noBlockedTitle')}
          body={t('contacts.noBlockedBody')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.listMargin, marginBottom: spacing.sm },
});
