import type { Checker } from './checker';

/** A notification lists the latest messages of its conversation, up to this count. */
const MAX_LINE_COUNT = 5;

/** Each received message was in a notification, unless later ones displaced it or the user opened its conversation. */
export function checkAlerts({ devices, addViolation }: Checker): void {
  for (const device of devices.filter(({ isReplaced }) => !isReplaced)) {
    for (const [conversationId, messages] of device.timelines) {
      const indexByText = new Map(
        messages.map(({ text }, index) => [text, index]),
      );
      const notifications = device.notifications.filter(
        ({ id }) => id === conversationId,
      );
      messages.forEach(({ messageId, senderId, text }, index) => {
        if (
          senderId === device.userId ||
          text === null ||
          device.seenMessageIds.has(messageId)
        ) {
          return;
        }
        const { lines = [] } =
          notifications.find(
            notification =>
              indexByText.get(notification.lines.at(-1)!)! >= index,
          ) ?? {};
        const isDisplaced =
          lines.length === MAX_LINE_COUNT &&
          indexByText.get(lines[0]!)! > index;
        if (!lines.includes(text) && !isDisplaced) {
          addViolation(
            'missed_alert',
            messageId,
            `${device.name} posted no notification`,
          );
        }
      });
    }
  }
}
