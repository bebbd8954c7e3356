import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getAttachmentKey } from '../../services/messaging/attachments/attachmentRef';
import { Button } from '../../ui';
import { DocumentRow } from './DocumentRow';
import type { VaultSelection } from './useVaultSelection';

const RECENT_DOCUMENT_COUNT = 3;

interface RecentDocumentsProps {
  conversationId: string;
  selection?: VaultSelection;
  onSeeAll: () => void;
}

export function RecentDocuments({
  conversationId,
  selection,
  onSeeAll,
}: RecentDocumentsProps) {
  const { refs, documentCount } = useLiveQuery(
    ({ documents: { vault } }) => ({
      refs: vault.listAttachments(conversationId, RECENT_DOCUMENT_COUNT),
      documentCount: vault.getCount(conversationId),
    }),
    [conversationId],
  );
  return (
    <>
      {refs.map(ref => (
        <DocumentRow
          key={getAttachmentKey(ref)}
          documentRef={ref}
          selection={selection}
        />
      ))}
      {documentCount > refs.length && (
        <Button
          variant="text"
          size="small"
          label={t('vault.seeAllDocuments', { count: documentCount })}
          onPress={onSeeAll}
        />
      )}
    </>
  );
}
