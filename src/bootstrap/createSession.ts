import { createAvailability } from '../services/account/availability/availability';
import { createPreferences } from '../services/account/preferences/preferences';
import { startStatusChangeTracking } from '../services/features/cases/statusChanges';
import { createDirectChats } from '../services/features/directChats/directChats';
import { createApprovals } from '../services/features/groups/approvals';
import { createGroups } from '../services/features/groups/groups';
import { createNotifications } from '../services/features/notifications/notifications';
import { createMedia } from '../services/features/photos/media';
import { createUrgency } from '../services/features/urgency/urgency';
import type { SessionContext } from '../services/infrastructure/context/sessionContext';
import { createChatList } from '../services/messaging/conversationList/chatList';
import { createDraftIndex } from '../services/messaging/drafts/draftIndex';
import { createDrafts } from '../services/messaging/drafts/drafts';
import { createFormDrafts } from '../services/messaging/drafts/formDrafts';
import { createConversationLog } from '../services/messaging/log/conversationLog';
import { createSyncStatusReader } from '../services/messaging/log/syncStatus';
import { createDelivery } from '../services/messaging/receipts/delivery';
import { createReadReceipts } from '../services/messaging/receipts/readReceipts';
import { startMessageExpiry } from '../services/messaging/retention/messageExpiry';
import { createComposer } from '../services/messaging/sending/composer';
import { startOutboxSender } from '../services/messaging/sending/outboxSender';
import { createLocalStores } from '../services/messaging/stores/messageStores';
import { createTimelineReader } from '../services/messaging/timelineView/timelineReader';

function createMessagingServices(context: SessionContext) {
  const stores = createLocalStores(context);
  const services = { ...stores, ...createConversationLog(context, stores) };
  const timelineReader = createTimelineReader(context, stores);
  const draftIndex = createDraftIndex(context, stores, timelineReader);
  const composer = createComposer(context, services);
  const directChats = createDirectChats(context, services);
  startOutboxSender(context, services);
  return {
    ...context,
    ...services,
    timelineReader,
    composer,
    directChats,
    drafts: createDrafts(context, draftIndex),
    formDrafts: createFormDrafts(context, draftIndex, timelineReader),
    preferences: createPreferences(context),
    groups: createGroups(context, services, composer),
    approvals: createApprovals(context, services, directChats),
    chatList: createChatList(context, stores, timelineReader),
    delivery: createDelivery(context, services),
  };
}

/** What features such as photos, search and notifications are built on. */
export type MessagingServices = ReturnType<typeof createMessagingServices>;

/** Every service of a registered account. */
export function createSession(context: SessionContext) {
  const messaging = createMessagingServices(context);
  startStatusChangeTracking(messaging);
  const media = createMedia(messaging);
  startMessageExpiry(messaging);
  return {
    ...messaging,
    media,
    receipts: createReadReceipts(messaging, media),
    getSyncStatus: createSyncStatusReader(messaging),
    urgency: createUrgency(messaging),
    availability: createAvailability(messaging),
    notifications: createNotifications(messaging),
  };
}

export type Session = ReturnType<typeof createSession>;
