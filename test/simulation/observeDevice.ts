import type { Session } from '../../src/bootstrap/session';
import type { MessageEntry } from '../../src/services/messaging/model/types';
import type { SimulatedDevice } from './environment/simulatedDevice';
import type { DeviceObservation, DisplayedMessage } from './model/observation';

async function observeMessage(
  { delivery, media, userId }: Session,
  message: MessageEntry,
): Promise<DisplayedMessage> {
  const { conversationId, messageId, senderId, content } = message;
  const status =
    senderId === userId ? delivery.getDeliveryStatus(message) : null;
  const recipients = status ? delivery.listRecipients(message) : [];
  return {
    messageId,
    senderId,
    text: 'text' in content ? content.text : null,
    photos: await Promise.all(
      ('photos' in content ? content.photos : []).map(
        (_photo, attachmentIndex) =>
          media.loadJpeg(
            { conversationId, messageId, attachmentIndex },
            'full',
          ),
      ),
    ),
    isUnsent: status?.state === 'queued' || status?.state === 'failed',
    failure: status?.failure ?? null,
    recipientStates: Object.fromEntries(
      recipients.map(recipient => [recipient.userId, recipient.state]),
    ),
  };
}

/** Reads what the device shows after an offline restart, so that only stored data counts. */
export async function observeDevice(
  device: SimulatedDevice,
  conversationIds: Iterable<string>,
): Promise<DeviceObservation> {
  device.stopApp();
  const notifications = [...device.postedNotifications];
  device.setOnline(false);
  await device.startApp();
  const { name, identity, isReplaced, releasedMessageIds, process } = device;
  const timelines = new Map<string, DisplayedMessage[]>();
  for (const conversationId of conversationIds) {
    timelines.set(
      conversationId,
      await Promise.all(
        process.app
          .listMessages(conversationId)
          .map(message => observeMessage(process.app.session, message)),
      ),
    );
  }
  const isReadOnly =
    process.app.services.appStore.getState().session.phase === 'replaced';
  return {
    ...identity!,
    name,
    isReplaced,
    isReadOnly,
    releasedMessageIds,
    timelines,
    notifications,
    seenMessageIds: device.seenMessageIds,
  };
}
