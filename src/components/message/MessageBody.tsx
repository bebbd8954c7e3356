import Ban from 'lucide-react-native/icons/ban';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ViewProps } from 'react-native';
import { getMessagePreview } from '../../hooks/messagePreview';
import type { MessageEntry } from '../../services/messaging/model/types';
import { CaseBody } from '../cases/CaseBody';
import { ConclusionBody } from '../cases/ConclusionBody';
import { PollBody } from '../polls/PollBody';
import { PhotoBody } from './PhotoBody';
import { PlaceholderBody } from './PlaceholderBody';
import { TextBody } from './TextBody';

const PLACEHOLDER_ICONS = {
  deleted: Ban,
  undecryptable: ShieldAlert,
  unsupported: CircleArrowUp,
};

export interface BodyProps {
  /** Whether the bubble has the accent fill. */
  isOnAccent: boolean;
  /** The message's label and actions. Spread them on a view without controls, because screen readers skip its children. */
  accessibilityProps?: ViewProps;
}

export function MessageBody({
  message,
  ...bodyProps
}: BodyProps & { message: MessageEntry }) {
  const { conversationId, content, mentionedUserIds } = message;
  const { accessibilityProps } = bodyProps;
  const renderText = (text: string) => (
    <TextBody {...bodyProps} text={text} mentionedUserIds={mentionedUserIds} />
  );
  const renderCase = (caseId: string) => (
    <CaseBody
      conversationId={conversationId}
      caseId={caseId}
      message={message}
      accessibilityProps={accessibilityProps}
    />
  );
  if (content.kind === 'deleted' && content.caseId) {
    return renderCase(content.caseId);
  }
  switch (content.kind) {
    case 'text':
      return renderText(content.text);
    case 'photo':
      return (
        <PhotoBody {...bodyProps} message={message} caption={content.text} />
      );
    case 'case':
      return renderCase(content.caseId);
    case 'poll':
      return (
        <PollBody
          message={message}
          poll={content}
          accessibilityProps={accessibilityProps}
        />
      );
    case 'conclusion':
      return (
        <ConclusionBody isStale={content.isStale}>
          {renderText(content.text)}
        </ConclusionBody>
      );
    case 'deleted':
    case 'undecryptable':
    case 'unsupported':
      return (
        <PlaceholderBody
          {...bodyProps}
          icon={PLACEHOLDER_ICONS[content.kind]}
          text={getMessagePreview(message)}
        />
      );
  }
}
