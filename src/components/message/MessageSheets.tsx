import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { Sheet } from '../../ui';
import { PostToOriginalSheet } from '../forwarding/PostToOriginalSheet';
import { CorrectionSheet } from './CorrectionSheet';
import { DeletionSheet } from './DeletionSheet';
import type { SheetKind, SheetTarget } from './messageHandlers';
import { ReactionList } from './ReactionList';
import { RevisionList } from './RevisionList';

interface MessageSheetsProps {
  target: SheetTarget | null;
  canSend: boolean;
  onClose: () => void;
}

/** A screen's sheets about one message. A sheet that shows content closes when the message is deleted or expires. */
export function MessageSheets({
  target,
  canSend,
  onClose,
}: MessageSheetsProps) {
  const message = useLiveQuery(
    ({ timelineReader }) =>
      target ? timelineReader.getMessage(target) : undefined,
    [target],
  );
  const isOpen = (kind: SheetKind) =>
    target?.kind === kind &&
    !!message &&
    (kind === 'deletion' || message.content.kind !== 'deleted');
  return (
    <>
      <CorrectionSheet
        message={isOpen('correction') ? message : undefined}
        onClose={onClose}
      />
      <PostToOriginalSheet
        message={isOpen('postToOriginal') ? message : undefined}
        onClose={onClose}
      />
      <DeletionSheet
        message={isOpen('deletion') ? message : undefined}
        onClose={onClose}
      />
      <Sheet
        isOpen={isOpen('revisions')}
        onClose={onClose}
        label={t('corrections.historyTitle')}
        title={t('corrections.historyTitle')}
        background="grouped"
      >
        {message && <RevisionList message={message} />}
      </Sheet>
      <Sheet
        isOpen={isOpen('reactions')}
        onClose={onClose}
        label={t('reactions.title')}
        title={t('reactions.title')}
      >
        {message && (
          <ReactionList
            message={message}
            canRemove={canSend}
            onDidRemove={onClose}
          />
        )}
      </Sheet>
    </>
  );
}
