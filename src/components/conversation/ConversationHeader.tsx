import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useContactCall } from '../../hooks/useContactCall';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { TimelineRef } from '../../services/messaging/model/types';
import { IconButton, IconTile, Sheet } from '../../ui';
import { useAvailability } from '../availability/useAvailability';
import { CaseActionsButton } from '../cases/CaseActionsButton';
import { CaseIntro } from '../cases/CaseIntro';
import { useCaseView } from '../cases/useCaseView';
import { ChatAvatar } from '../chats/ChatAvatar';
import { useChatHeading } from '../chats/useChatHeading';
import { useIsStateOutOfDate } from '../gaps/useIsStateOutOfDate';
import { LibraryButton } from '../teachingLibrary/LibraryLinks';
import { TimelineHeader } from './TimelineHeader';

interface ConversationHeaderProps {
  timeline: TimelineRef;
  onBack: () => void;
  /** For the main timeline. A thread's title opens its case details. */
  onTitlePress?: () => void;
  /** For the main timeline. */
  onSearch?: () => void;
}

function ChatHeader({
  timeline,
  onSearch,
  ...headerProps
}: ConversationHeaderProps) {
  const { conversationId } = timeline;
  const { title, hasNameDetail, subtitle } = useChatHeading(timeline);
  const peerId = useLiveQuery(
    ({ conversations }) => conversations.getConversation(conversationId).peerId,
    [conversationId],
  );
  const availability = useAvailability(peerId);
  const call = useContactCall(peerId);
  return (
    <TimelineHeader
      {...headerProps}
      avatar={<ChatAvatar conversationId={conversationId} size={38} />}
      title={title}
      shouldWrapTitle={hasNameDetail}
      subtitle={availability?.statusText ?? subtitle}
    >
      {call && <IconButton icon={Phone} {...call} />}
      <LibraryButton conversationId={conversationId} />
      {onSearch && (
        <IconButton
          icon={Search}
          label={t('search.searchChat')}
          onPress={onSearch}
        />
      )}
    </TimelineHeader>
  );
}

function ThreadHeader({
  timeline,
  caseId,
  onBack,
}: ConversationHeaderProps & { caseId: string }) {
  const caseRef = { conversationId: timeline.conversationId, caseId };
  const { title, status, patientReference } = useCaseView(caseRef);
  const chatTitle = useChatHeading(timeline).title;
  const [isCardOpen, setIsCardOpen] = useState(false);
  const statusName = t(`cases.statuses.${status}`);
  const statusLabel = useIsStateOutOfDate(caseRef)
    ? t('gaps.unconfirmedStatus', { status: statusName })
    : statusName;
  return (
    <TimelineHeader
      avatar={
        <IconTile
          icon={ClipboardList}
          size={38}
          color={status === 'resolved' ? 'green' : 'accent'}
        />
      }
      title={title ?? t('cases.deletedTitle')}
      subtitle={[statusLabel, patientReference, chatTitle]
        .filter(Boolean)
        .join(' · ')}
      onBack={onBack}
      onTitlePress={() => setIsCardOpen(true)}
    >
      <CaseActionsButton {...caseRef} />
      <Sheet
        isOpen={isCardOpen}
        onClose={() => setIsCardOpen(false)}
        label={t('cases.case')}
      >
        <CaseIntro {...caseRef} />
      </Sheet>
    </TimelineHeader>
  );
}

export function ConversationHeader(props: ConversationHeaderProps) {
  const { caseId } = props.timeline;
  return caseId ? (
    <ThreadHeader {...props} caseId={caseId} />
  ) : (
    <ChatHeader {...props} />
  );
}
