import { createAvailability } from './availability/availability';
import { startStatusChangeTracking } from './cases/statusChanges';
import { createConversationLog } from './conversations/conversationLog';
import { createDirectChats } from './conversations/directChats';
import { createSyncStatusReader } from './conversations/syncStatus';
import { createApprovals } from './groups/approvals';
import { createGroups } from './groups/groups';
import { createLocalStores } from './localStores';
import { createMedia } from './media/media';
import { createChatList } from './messaging/chatList';
import { createComposer } from './messaging/composer';
import { createDelivery } from './messaging/delivery';
import { createDraftIndex } from './messaging/draftIndex';
import { createDrafts } from './messaging/drafts';
import { createFormDrafts } from './messaging/formDrafts';
import { startMessageExpiry } from './messaging/messageExpiry';
import { startOutboxSender } from './messaging/outboxSender';
import { createReadReceipts } from './messaging/readReceipts';
import { createNotifications } from './notifications/notifications';
import { createPreferences } from './preferences';
import type { SessionContext } from './sessionContext';
import { createTimelineReader } from './timeline/timelineReader';
import { createUrgency } from './urgency/urgency';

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
