import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { VaultItem } from '../../services/features/vault/vaultItems';
import { getAttachmentKey } from '../../services/messaging/attachments/attachmentRef';
import { SectionLabel, useTabBarInset, VirtualList } from '../../ui';
import { GRID_COLUMN_COUNT, GridCell } from '../photos/GridCell';
import { DocumentRow } from './DocumentRow';
import type { VaultSelection } from './useVaultSelection';

/** One document, or a line of photos. */
interface ItemRow {
  readonly isFirstOfConversation: boolean;
  readonly items: [VaultItem, ...VaultItem[]];
}

interface VaultItemListProps {
  /** Grouped by conversation. */
  items: readonly VaultItem[];
  selection?: VaultSelection;
  footer: ReactElement | null;
  onEndReached?: () => void;
}

function groupIntoRows(items: readonly VaultItem[]): ItemRow[] {
  const rows: ItemRow[] = [];
  for (const item of items) {
    const rowItems = rows.at(-1)?.items;
    const isFirstOfConversation =
      rowItems?.[0].conversationId !== item.conversationId;
    if (
      !isFirstOfConversation &&
      item.kind === 'photo' &&
      rowItems[0].kind === 'photo' &&
      rowItems.length < GRID_COLUMN_COUNT
    ) {
      rowItems.push(item);
    } else {
      rows.push({ isFirstOfConversation, items: [item] });
    }
  }
  return rows;
}

function ConversationLabel({ conversationId }: { conversationId: string }) {
  const title = useLiveQuery(
    ({ names }) => names.getConversationTitle(conversationId),
    [conversationId],
  );
  return <SectionLabel inset="list">{title}</SectionLabel>;
}

export function VaultItemList({
  items,
  selection,
  footer,
  onEndReached,
}: VaultItemListProps) {
  const paddingBottom = useTabBarInset();
  const rows = useMemo(() => groupIntoRows(items), [items]);

  function renderRow({ item: row }: { item: ItemRow }) {
    const [firstItem] = row.items;
    return (
      <>
        {row.isFirstOfConversation && (
          <ConversationLabel conversationId={firstItem.conversationId} />
        )}
        {firstItem.kind === 'document' ? (
          <DocumentRow documentRef={firstItem} selection={selection} />
        ) : (
          <View style={styles.photos}>
            {row.items.map(item => (
              <View key={getAttachmentKey(item)} style={styles.column}>
                <GridCell photoRef={item} selection={selection} isFiltered />
              </View>
            ))}
          </View>
        )}
      </>
    );
  }

  return (
    <VirtualList
      data={rows}
      keyExtractor={row => getAttachmentKey(row.items[0])}
      getItemType={row => row.items[0].kind}
      renderItem={renderRow}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      testID="vault-results"
    />
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row' },
  column: { width: `${100 / GRID_COLUMN_COUNT}%` },
});
