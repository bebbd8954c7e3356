import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { spacing } from '../../theme';
import { AppText, EmptyState, LoadingState } from '../../ui';
import {
  type DocumentFault,
  useDecryptedDocument,
} from './useDecryptedDocument';

interface DocumentPagesProps {
  documentRef: AttachmentRef;
  /** Must mount this component again, and must be stable. */
  onReload: () => void;
}

export function DocumentFaultState({
  fault,
  onRetry,
}: {
  fault: DocumentFault;
  onRetry?: () => void;
}) {
  return (
    <EmptyState
      icon={FileX}
      title={t('documents.viewer.faultTitle')}
      body={t(`documents.viewer.faults.${fault}`)}
      action={
        onRetry && { label: t('documents.viewer.tryAgain'), onPress: onRetry }
      }
    />
  );
}

/** The pages of a stored document. It counts as read once the renderer has shown one. */
export function DocumentPages({ documentRef, onReload }: DocumentPagesProps) {
  const { documents, platform, receipts, scheduler } = useSession();
  const { PdfView } = platform.pdfRenderer;
  const isScreenActive = useIsScreenActive();
  const decrypted = useDecryptedDocument(documentRef, onReload);
  const [page, setPage] = useState<{ position: number; total: number } | null>(
    null,
  );
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const fault = hasRenderFailed ? 'corrupted' : decrypted.fault;
  const isShown = !!page && !fault;
  const isUnreadable =
    !!fault && fault !== 'write_failed' && fault !== 'not_stored';

  useEffect(() => {
    if (isScreenActive && isShown) {
      scheduler.runInBackground(() => receipts.markOpened(documentRef));
    } else if (isScreenActive && isUnreadable) {
      scheduler.runInBackground(() => documents.dismissDocument(documentRef));
    }
  }, [
    documentRef,
    documents,
    isScreenActive,
    isShown,
    isUnreadable,
    receipts,
    scheduler,
  ]);

  if (fault) {
    return (
      <DocumentFaultState
        fault={fault}
        onRetry={isUnreadable ? undefined : onReload}
      />
    );
  }
  if (!decrypted.path) {
    return <LoadingState />;
  }
  return (
    <>
      <View style={styles.pages}>
        <PdfView
          path={decrypted.path}
          onPageChange={(pageIndex, total) =>
            setPage({ position: pageIndex + 1, total })
          }
          onError={() => setHasRenderFailed(true)}
        />
      </View>
      {/* Below the pages, so that it never covers a value. */}
      <AppText
        variant="caption"
        weight="600"
        align="center"
        hasTabularNumerals
        style={styles.pageNumber}
      >
        {page ? t('documents.viewer.page', page) : ' '}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  pageNumber: { paddingVertical: spacing.xs },
});
