import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getAttachmentKey } from '../../services/messaging/attachments/attachmentRef';
import { EmptyState, VirtualList } from '../../ui';
import { DocumentRow } from './DocumentRow';
import type { VaultSelection } from './useVaultSelection';

const LOAD_STEP_COUNT = 30;

interface ChatDocumentListProps {
  conversationId: string;
  selection?: VaultSelection;
}

/** All documents of one conversation, newest first. Older ones load as the user scrolls. */
export function ChatDocumentList({
  conversationId,
  selection,
}: ChatDocumentListProps) {
  const [maxCount, setMaxCount] = useState(LOAD_STEP_COUNT);
  const refs = useLiveQuery(
    ({ documents }) =>
      documents.vault.listAttachments(conversationId, maxCount),
    [conversationId, maxCount],
  );
  return (
    <VirtualList
      data={refs}
      keyExtractor={getAttachmentKey}
      renderItem={({ item }) => (
        <DocumentRow documentRef={item} selection={selection} />
      )}
      onEndReached={() => setMaxCount(refs.length + LOAD_STEP_COUNT)}
      ListEmptyComponent={
        <EmptyState
          icon={FileText}
          {...t('vault.noDocuments', { returnObjects: true })}
        />
      }
    />
  );
}
