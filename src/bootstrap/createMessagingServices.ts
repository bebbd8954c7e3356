import { createAttachmentFiles } from '../services/messaging/attachments/attachmentFiles';
import { createAttachments } from '../services/messaging/attachments/attachments';
import { createChatList } from '../services/messaging/conversationList/chatList';
import { createConversationPreviews } from '../services/messaging/conversationList/conversationPreviews';
import { createDraftIndex } from '../services/messaging/drafts/draftIndex';
import { createDrafts } from '../services/messaging/drafts/drafts';
import { createFormDrafts } from '../services/messaging/drafts/formDrafts';
import { createForwarder } from '../services/messaging/forwarding/forwarder';
import { createDeferredPayloads } from '../services/messaging/inbox/deferredPayloads';
import { createMessageApplier } from '../services/messaging/inbox/messageApplier';
import { createPayloadApplier } from '../services/messaging/inbox/payloadApplier';
import { replayDeferredPayloads } from '../services/messaging/inbox/payloadReplay';
import { createControlSubmitter } from '../services/messaging/log/controlSubmitter';
import { createHistoryRepair } from '../services/messaging/log/historyRepair';
import { createKeyRotation } from '../services/messaging/log/keyRotation';
import { createLogApplier } from '../services/messaging/log/logApplier';
import type { LogServices } from '../services/messaging/log/logServices';
import { createLogSync } from '../services/messaging/log/logSync';
import { startForkRepair } from '../services/messaging/log/startForkRepair';
import { startProfileTracking } from '../services/messaging/log/startProfileTracking';
import { createSyncStatusReader } from '../services/messaging/log/syncStatus';
import { createDelivery } from '../services/messaging/receipts/delivery';
import { createReadReceipts } from '../services/messaging/receipts/readReceipts';
import { startExpiryRestatement } from '../services/messaging/retention/expirySetting';
import { startActionRepair } from '../services/messaging/sending/actionRepair';
import { createAttachmentSender } from '../services/messaging/sending/attachmentSender';
import { createComposer } from '../services/messaging/sending/composer';
import { createMessageDeletion } from '../services/messaging/sending/messageDeletion';
import { startOutboxSender } from '../services/messaging/sending/outboxSender';
import { createMessageResender } from '../services/messaging/sending/resendMessage';
import type { MessagingServices } from '../services/messaging/services/messagingServices';
import type { MessageStores } from '../services/messaging/stores/messageStores';

function createLogServices(stores: MessageStores): LogServices {
  const deferredPayloads = createDeferredPayloads(stores);
  const payloadApplier = createPayloadApplier(stores, deferredPayloads);
  const messageApplier = createMessageApplier(stores, payloadApplier);
  const logApplier = createLogApplier(stores, messageApplier);
  const logSync = createLogSync(
    stores,
    logApplier,
    createHistoryRepair(stores, messageApplier),
  );
  const submitControlChange = createControlSubmitter(stores, logSync);
  const keyRotation = createKeyRotation(
    stores,
    logApplier,
    logSync,
    submitControlChange,
  );
  startProfileTracking(stores, logApplier);
  stores.scheduler.runAtStart(() =>
    replayDeferredPayloads(stores, deferredPayloads, payloadApplier),
  );
  return {
    ...stores,
    deferredPayloads,
    payloadApplier,
    logApplier,
    logSync,
    submitControlChange,
    keyRotation,
  };
}

/** The message core. It is wired without any feature. */
export function createMessagingServices(
  stores: MessageStores,
): MessagingServices {
  const services = createLogServices(stores);
  const composer = createComposer(services);
  const draftIndex = createDraftIndex(services);
  const attachmentFiles = createAttachmentFiles(services);
  const attachments = createAttachments(services, attachmentFiles);
  const { prepareMessage, sendWithAttachments } = createAttachmentSender(
    services,
    attachmentFiles,
    composer,
  );
  const delivery = createDelivery(services);
  const conversationPreviews = createConversationPreviews(services, delivery);
  startOutboxSender(services);
  startForkRepair(services);
  startExpiryRestatement(services, composer);
  return {
    ...services,
    composer,
    attachmentFiles,
    attachments,
    sendWithAttachments,
    delivery,
    sentActionProjection: startActionRepair(services, delivery),
    conversationPreviews,
    messageDeletion: createMessageDeletion(services, composer),
    resender: createMessageResender(
      services,
      attachmentFiles,
      sendWithAttachments,
    ),
    forwarder: createForwarder({
      ...services,
      attachmentFiles,
      attachments,
      prepareMessage,
    }),
    receipts: createReadReceipts(services, attachments),
    drafts: createDrafts(services, draftIndex),
    formDrafts: createFormDrafts(services, draftIndex, services.timelineReader),
    chatList: createChatList(services, conversationPreviews),
    getSyncStatus: createSyncStatusReader(services),
  };
}
