import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';
import { postToOriginalCase } from '../../services/features/cases/referrals';
import type { MessageEntry } from '../../services/messaging/model/types';
import { AppText, Sheet } from '../../ui';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { CopyConfirmation } from './CopyConfirmation';

interface PostToOriginalSheetProps {
  /** A reply in a second opinion's thread. Undefined closes the sheet. */
  message: MessageEntry | undefined;
  onClose: () => void;
}

export function PostToOriginalSheet({
  message,
  onClose,
}: PostToOriginalSheetProps) {
  const session = useSession();
  const original = useLiveQuery(
    services => {
      const ref =
        message?.caseId &&
        services.cases.findOriginalCase({ ...message, caseId: message.caseId });
      return ref
        ? {
            conversationId: ref.conversationId,
            caseLabel: formatCaseLabel(getCaseName(services, ref)),
            chatTitle: services.names.getConversationTitle(ref.conversationId),
          }
        : undefined;
    },
    [message],
  );
  return (
    <Sheet
      isOpen={!!message}
      onClose={onClose}
      label={t('secondOpinion.postTitle')}
      title={t('secondOpinion.postTitle')}
      background="grouped"
      isPadded
    >
      {message && original && (
        <CopyConfirmation
          message={message}
          conversationId={original.conversationId}
          initialNaming="none"
          submitLabel={t('secondOpinion.post')}
          queueCopy={() => postToOriginalCase(session, message)}
          onDidQueue={onClose}
          onCancel={onClose}
        >
          <AppText variant="secondary" weight="600" align="center">
            {t('secondOpinion.postDestination', original)}
          </AppText>
          <AppText variant="caption" tone="secondary" align="center">
            {t('secondOpinion.postHint')}
          </AppText>
        </CopyConfirmation>
      )}
    </Sheet>
  );
}
