import Compass from 'lucide-react-native/icons/compass';
import Languages from 'lucide-react-native/icons/languages';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LanguageSheet } from '../components/communities/LanguageSheet';
import { ListingRow } from '../components/communities/ListingRow';
import { useListingSearchQuery } from '../components/communities/useListings';
import { RetryNotice } from '../components/contacts/RetryNotice';
import { t } from '../i18n';
import { getLanguageName } from '../i18n/languageNames';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  Chip,
  ChipRow,
  EmptyState,
  LoadingState,
  Screen,
  SearchField,
  StackHeader,
  VirtualList,
} from '../ui';

export function DiscoverScreen({ navigation }: MainScreenProps<'Discover'>) {
  const [query, setQuery] = useState('');
  const [language, setLanguage] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const search = useListingSearchQuery(query, language);
  const isFiltered = query.trim() !== '' || language !== undefined;
  const createAction = {
    label: t('communities.create'),
    onPress: () => navigation.navigate('NewCommunity'),
  };

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching && !search.error) {
      search.fetchNextPage();
    }
  }

  return (
    <Screen testID="discover-screen">
      <StackHeader
        title={t('communities.discover')}
        onBack={navigation.goBack}
      />
      <SearchField
        placeholder={t('communities.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ChipRow label={t('communities.filters')} role="group">
        <Chip
          icon={Languages}
          label={
            language ? getLanguageName(language) : t('communities.anyLanguage')
          }
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip icon={Plus} {...createAction} />
      </ChipRow>
      <VirtualList
        data={search.data}
        keyExtractor={listing => listing.conversationId}
        renderItem={({ item }) => <ListingRow listing={item} />}
        ListEmptyComponent={
          search.isFetching ? (
            <LoadingState />
          ) : search.error ? null : (
            <EmptyState
              icon={Compass}
              title={
                isFiltered
                  ? t('communities.noMatchTitle')
                  : t('communities.emptyTitle')
              }
              body={
                isFiltered
                  ? t('communities.noMatchBody')
                  : t('communities.emptyBody')
              }
              action={createAction}
            />
          )
        }
        ListFooterComponent={
          <RetryNotice
            error={search.error}
            onRetry={() =>
              search.isFetchNextPageError
                ? search.fetchNextPage()
                : search.refetch()
            }
          />
        }
        onEndReached={loadNextPage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <LanguageSheet
        isOpen={isSheetOpen}
        selectedLanguage={language}
        onSelect={setLanguage}
        onClear={() => setLanguage(undefined)}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.listMargin },
});
