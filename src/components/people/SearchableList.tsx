import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { EmptyState, SearchField, VirtualList } from '../../ui';

type SearchableListProps<Item> = FlashListProps<Item> & {
  searchLabel: string;
  query: string;
  onQueryChange: (query: string) => void;
};

/** A search field above a virtualised list of users. `ListEmptyComponent` shows only without a query. */
export function SearchableList<Item>({
  searchLabel,
  query,
  onQueryChange,
  ListEmptyComponent,
  ...listProps
}: SearchableListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={text => {
          onQueryChange(text);
          listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }}
        style={styles.search}
      />
      <VirtualList
        {...listProps}
        ref={listRef}
        ListEmptyComponent={
          query.trim() === '' ? (
            ListEmptyComponent
          ) : (
            <EmptyState
              icon={UserRoundSearch}
              title={t('members.noMatchTitle')}
              body={t('members.noMatchBody')}
            />
          )
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.listMargin, paddingBottom: spacing.sm },
});
