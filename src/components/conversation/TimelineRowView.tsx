import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import type { TimelineRow } from '../../services/timeline/timelineRows';
import type { TimelineRef } from '../../services/timeline/types';
import { MessageRow, type MessageRowProps } from '../message/MessageRow';
import { ChatIntro } from './ChatIntro';
import { DatePill } from './DatePill';
import { SystemLine } from './SystemLine';
import { UnreadDivider } from './UnreadDivider';

interface TimelineRowViewProps extends Omit<MessageRowProps, 'row'> {
  row: TimelineRow;
  timeline: TimelineRef;
}

/** Row objects are rebuilt on every change of the window, so props are compared by value. */
export const TimelineRowView = memo(function TimelineRowView({
  row,
  timeline,
  ...messageRowProps
}: TimelineRowViewProps) {
  switch (row.type) {
    case 'intro':
      return <ChatIntro timeline={timeline} />;
    case 'date':
      return <DatePill timeMs={row.timeMs} />;
    case 'unread':
      return <UnreadDivider unreadCount={row.unreadCount} />;
    case 'notice':
      return <SystemLine entry={row.entry} />;
    case 'message':
      return <MessageRow row={row} {...messageRowProps} />;
  }
}, isEqual);
