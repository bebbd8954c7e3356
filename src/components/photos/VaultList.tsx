import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  listVaultConversationIds,
  type VaultItemKind,
} from '../../services/features/vault/vaultItems';
import { type ButtonProps, EmptyState, VirtualList } from '../../ui';

const LOAD_STEP_COUNT = 12;

interface VaultListProps {
  kinds: readonly VaultItemKind[];
  renderSection: (conversationId: string) => ReactElement;
  emptyAction?: ButtonProps;
  paddingBottom?: number;
}

/** One section per conversation with items of `kinds`. Only the sections on screen read their items. */
export function VaultList({
  kinds,
  renderSection,
  emptyAction,
  paddingBottom,
}: VaultListProps) {
  const [maxCount, setMaxCount] = useState(LOAD_STEP_COUNT);
  const conversationIds = useLiveQuery(
    session => listVaultConversationIds(session, kinds, maxCount),
    [kinds, maxCount],
  );
  if (conversationIds.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
        {kinds.includes('photo') ? (
          <EmptyState
            icon={Images}
            title={t('vault.emptyTitle')}
            body={t('vault.emptyBody')}
            action={emptyAction}
          />
        ) : (
          <EmptyState
            icon={FileText}
            {...t('vault.noDocuments', { returnObjects: true })}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={conversationIds}
      keyExtractor={conversationId => conversationId}
      renderItem={({ item }) => renderSection(item)}
      onEndReached={() => setMaxCount(conversationIds.length + LOAD_STEP_COUNT)}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
