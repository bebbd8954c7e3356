import { keepPreviousData, useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { SEARCH_PAGE_SIZE } from '../../services/features/search/messageSearch';
import {
  matchesVaultItem,
  searchVault,
  type VaultItemKind,
} from '../../services/features/vault/vaultItems';
import { EmptyState, LoadingState, Notice } from '../../ui';
import type { VaultSelection } from './useVaultSelection';
import { VaultItemList } from './VaultItemList';

interface VaultSearchResultsProps {
  terms: readonly string[];
  kinds: readonly VaultItemKind[];
  selection?: VaultSelection;
}

export function VaultSearchResults({
  terms,
  kinds,
  selection,
}: VaultSearchResultsProps) {
  const session = useSession();
  const [maxCount, setMaxCount] = useState(SEARCH_PAGE_SIZE);
  const request = { terms, kinds, maxCount };
  const { data, isFetching, isError } = useQuery({
    queryKey: ['vaultSearch', request],
    queryFn: ({ signal }) => searchVault(session, request, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const items = useLiveQuery(
    () => (data ?? []).filter(item => matchesVaultItem(session, item, terms)),
    [data, session, terms],
  );

  function renderFooter() {
    if (isFetching) {
      return <LoadingState />;
    }
    if (isError) {
      return <Notice tone="warning" text={t('search.failed')} />;
    }
    return items.length === 0 ? (
      <EmptyState
        icon={SearchX}
        {...t('vault.noMatch', { returnObjects: true })}
      />
    ) : null;
  }

  return (
    <VaultItemList
      items={items}
      selection={selection}
      footer={renderFooter()}
      onEndReached={() =>
        data?.length === maxCount && setMaxCount(2 * maxCount)
      }
    />
  );
}
