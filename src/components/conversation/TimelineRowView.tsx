import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { TimelineRow } from '../../services/messaging/timelineView/timelineRows';
import { CaseIntro } from '../cases/CaseIntro';
import { EarlierCaseRow } from '../cases/EarlierCaseRow';
import { SourceChangeCard } from '../forwarding/SourceChangeCard';
import { MessageRow, type MessageRowProps } from '../message/MessageRow';
import { SelectableMessage } from '../recordExport/SelectableMessage';
import { UrgencyStrip } from '../urgency/UrgencyStrip';
import { ChatIntro } from './ChatIntro';
import { CorrectionNotice } from './CorrectionNotice';
import { DatePill } from './DatePill';
import { DroppedActionNotice } from './DroppedActionNotice';
import { SystemLine } from './SystemLine';
import { UnreadDivider } from './UnreadDivider';

interface TimelineRowViewProps extends Omit<
  MessageRowProps,
  'row' | 'children'
> {
  row: TimelineRow;
  timeline: TimelineRef;
}

/** Rows without an entry are rebuilt on every change of the window, so props are compared by value. */
export const TimelineRowView = memo(function TimelineRowView({
  row,
  timeline,
  ...messageRowProps
}: TimelineRowViewProps) {
  switch (row.type) {
    case 'intro':
      return timeline.caseId ? (
        <CaseIntro
          conversationId={timeline.conversationId}
          caseId={timeline.caseId}
          onShowRevisions={message =>
            messageRowProps.handlers.openSheet('revisions', message)
          }
        />
      ) : (
        <ChatIntro timeline={timeline} />
      );
    case 'date':
      return <DatePill timeMs={row.timeMs} />;
    case 'unread':
      return <UnreadDivider unreadCount={row.unreadCount} />;
    case 'notice':
      switch (row.entry.notice.kind) {
        case 'earlier_case':
          return (
            <EarlierCaseRow
              conversationId={timeline.conversationId}
              caseId={row.entry.notice.caseId}
            />
          );
        case 'message_corrected':
          return (
            <CorrectionNotice
              entry={row.entry}
              handlers={messageRowProps.handlers}
            />
          );
        case 'source_changed':
          return (
            <SourceChangeCard
              conversationId={timeline.conversationId}
              notice={row.entry.notice}
              canSend={messageRowProps.handlers.canSend}
              onOpenSheet={messageRowProps.handlers.openSheet}
            />
          );
        case 'action_dropped':
          return (
            <DroppedActionNotice
              conversationId={timeline.conversationId}
              notice={row.entry.notice}
              onShowMessage={messageRowProps.handlers.showMessage}
            />
          );
        default:
          return <SystemLine entry={row.entry} />;
      }
    case 'message':
      return (
        <SelectableMessage message={row.message}>
          <MessageRow row={row} {...messageRowProps}>
            {row.message.urgency && <UrgencyStrip message={row.message} />}
          </MessageRow>
        </SelectableMessage>
      );
  }
}, isEqual);
