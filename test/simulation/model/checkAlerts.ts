import type { Checker } from './checker';
import type { DeviceObservation, DisplayedTimeline } from './observation';

/** A notification lists the latest alerts of its timeline, up to this count. */
const MAX_LINE_COUNT = 5;

function checkTimelineAlerts(
  checker: Checker,
  device: DeviceObservation,
  { timelineId, messages }: DisplayedTimeline,
): void {
  const notifications = device.notifications.filter(
    notification => notification.timelineId === timelineId,
  );
  const ownIndexes = messages.flatMap(({ senderId, index }) =>
    senderId === device.userId ? (index ?? []) : [],
  );
  for (const { messageId, senderId, index, form, isCopy } of messages) {
    if (
      senderId === device.userId ||
      form !== 'content' ||
      isCopy ||
      device.seenMessageIds.has(messageId)
    ) {
      continue;
    }
    const { sentTimes = [], timelineLength = 0 } =
      notifications.find(candidate => candidate.timelineLength > index!) ?? {};
    const isListed = [
      ...checker.listCommits(messageId),
      ...checker.listChanges(messageId),
    ].some(({ sentAt }) => sentTimes?.includes(sentAt.getTime()));
    const laterEntryCount =
      timelineLength -
      index! -
      1 -
      ownIndexes.filter(own => own > index! && own < timelineLength).length;
    if (isListed) {
      checker.outcomes.incrementCount('checked_alerts');
    } else if (!sentTimes) {
      checker.outcomes.incrementCount('excused_alert_in_foreground');
    } else if (laterEntryCount >= MAX_LINE_COUNT) {
      checker.outcomes.incrementCount('excused_displaced_alert');
    } else {
      checker.addViolation(
        'missed_alert',
        messageId,
        `${device.name} posted no notification`,
      );
    }
  }
}

/** The first notification after each received message lists it, unless later entries displaced it or the user saw it. */
export function checkAlerts(checker: Checker): void {
  for (const device of checker.devices.filter(
    ({ isReplaced }) => !isReplaced,
  )) {
    device.conversations
      .values()
      .flatMap(({ timelines }) => timelines)
      .forEach(timeline => checkTimelineAlerts(checker, device, timeline));
  }
}
