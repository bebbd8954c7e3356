import { useLiveQuery } from '../../hooks/useLiveQuery';
import { findCaseName } from '../../services/features/cases/caseName';
import type { MessageRef } from '../../services/messaging/model/types';
import { AppText, type AppTextProps } from '../../ui';
import { formatCaseLabel } from './caseLabel';

interface MessageCaseLabelProps extends AppTextProps {
  messageRef: MessageRef;
  formatText?: (caseLabel: string) => string;
}

/** Names the case of a message that is shown outside its thread. Renders nothing for a message without a case. */
export function MessageCaseLabel({
  messageRef: { conversationId, messageId },
  formatText = caseLabel => caseLabel,
  ...textProps
}: MessageCaseLabelProps) {
  const caseName = useLiveQuery(
    session => {
      const message = session.timelineReader.getMessage({
        conversationId,
        messageId,
      });
      return message && findCaseName(session, message);
    },
    [conversationId, messageId],
  );
  return caseName ? (
    <AppText variant="secondary" weight="700" {...textProps}>
      {formatText(formatCaseLabel(caseName))}
    </AppText>
  ) : null;
}
