import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  buildSummary,
  createRecordPdf,
  type RecordScope,
  shareRecordPdf,
} from '../../services/features/recordExport/recordExport';
import type { RecordPdf } from '../../services/features/recordExport/renderRecordPdf';
import { useConfirmation } from '../../ui';
import { usePayloadViews } from '../payloads/usePayloadViews';
import {
  formatRecordContent,
  listSummaryMessages,
  type RecordOptions,
} from './recordContent';

/** Returns the function to call after a correct PIN code. The lock, leaving the screen or a change of policy cancels it. */
export function useRecordExport(scope: RecordScope) {
  const session = useSession();
  const views = usePayloadViews();
  const requestConfirmation = useConfirmation();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const cancellationCountRef = useRef(0);

  useEffect(
    () => () => {
      cancellationCountRef.current += 1;
    },
    [isLocked],
  );

  async function confirmLimitations({
    hasEscapes,
    missingPhotoCount,
  }: RecordPdf): Promise<boolean> {
    const limitations = [
      hasEscapes && t('recordExport.escapes'),
      missingPhotoCount > 0 &&
        t('recordExport.missingPhotos', { count: missingPhotoCount }),
    ].filter(Boolean);
    return (
      limitations.length === 0 ||
      requestConfirmation({
        title: t('recordExport.incompleteTitle'),
        body: limitations.join('\n\n'),
        confirmLabel: t('recordExport.shareAnyway'),
      })
    );
  }

  return async (options: RecordOptions) => {
    const cancellationCount = cancellationCountRef.current;
    const isAuthorized = () =>
      cancellationCountRef.current === cancellationCount &&
      session.getPolicy().isExportAllowed;
    // Read again, because a correction or deletion can have arrived since the screen opened.
    const summary = await buildSummary(session, scope);
    const pdf = await createRecordPdf(
      session,
      formatRecordContent(
        views,
        summary,
        session.getLocalTime().calendar,
        options,
      ),
    );
    const exportedScope = scope.messageIds
      ? {
          ...scope,
          messageIds: listSummaryMessages(summary).map(
            message => message.messageId,
          ),
        }
      : scope;
    return exportedScope.messageIds?.length !== 0 &&
      isAuthorized() &&
      (await confirmLimitations(pdf))
      ? shareRecordPdf(session, exportedScope, pdf, isAuthorized)
      : 'cancelled';
  };
}
