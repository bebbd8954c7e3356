import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  matchesVaultItem,
  type VaultItem,
} from '../../services/features/vault/vaultItems';
import {
  type AttachmentRef,
  getAttachmentKey,
} from '../../services/messaging/attachments/attachmentRef';
import { showToast } from '../../ui';
import type { PhotoSelection } from '../photos/GridCell';

export interface VaultSelection extends PhotoSelection {
  /** Without those that have been deleted or hidden since they were selected. */
  readonly items: readonly VaultItem[];
  toggleItem(item: VaultItem): void;
  endSelection(): void;
}

/** `selection` is undefined outside selection mode. */
export function useVaultSelection() {
  const { outbox } = useSession();
  const [selectedItems, setSelectedItems] = useState<
    readonly VaultItem[] | null
  >(null);
  const items = useLiveQuery(
    session =>
      (selectedItems ?? []).filter(item => matchesVaultItem(session, item, [])),
    [selectedItems],
  );

  const findItem = (ref: AttachmentRef) =>
    items.find(item => getAttachmentKey(item) === getAttachmentKey(ref));

  function toggleItem(item: VaultItem): void {
    const selectedItem = findItem(item);
    if (selectedItem) {
      setSelectedItems(items.filter(other => other !== selectedItem));
    } else if (outbox.getItem(item)) {
      showToast({ tone: 'info', text: t('vault.unsentSelection') });
    } else {
      setSelectedItems([...items, item]);
    }
  }

  const selection: VaultSelection = {
    items,
    toggleItem,
    isSelected: ref => !!findItem(ref),
    togglePhoto: ref => toggleItem({ ...ref, kind: 'photo' }),
    endSelection: () => setSelectedItems(null),
  };
  return {
    selection: selectedItems ? selection : undefined,
    startSelection: () => setSelectedItems([]),
  };
}
