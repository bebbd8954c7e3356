import { useLiveQuery } from '../../hooks/useLiveQuery';
import { correctionText, reactionText } from '../../i18n/messageActions';
import { Sheet } from '../../ui';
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
      <DeletionSheet
        message={isOpen('deletion') ? message : undefined}
        onClose={onClose}
      />
      <Sheet
        isOpen={isOpen('revisions')}
        onClose={onClose}
        label={correctionText.historyTitle}
        title={correctionText.historyTitle}
        background="grouped"
      >
        {message && <RevisionList message={message} />}
      </Sheet>
      <Sheet
        isOpen={isOpen('reactions')}
        onClose={onClose}
        label={reactionText.title}
        title={reactionText.title}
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
