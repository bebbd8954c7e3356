import { createCaseStore } from './cases/caseStore';
import { createContacts } from './contacts/contacts';
import { createNames } from './contacts/names';
import { createPinnedKeys } from './contacts/pinnedKeys';
import { createProfiles } from './contacts/profiles';
import { createConversationStore } from './conversations/conversationStore';
import { createChatActivity } from './messaging/chatActivity';
import { createOutbox } from './messaging/outbox';
import { createOwnWatermarks } from './messaging/ownWatermarks';
import { createTextPages } from './search/textPages';
import type { SessionContext } from './sessionContext';
import { createChatSettings } from './timeline/chatSettings';
import { createTimelineStore } from './timeline/timelineStore';
import { createUnreadIndex } from './timeline/unreadIndex';

/** The services that own stored state. Syncing, sending and the screens' queries are built on them. */
export function createLocalStores(context: SessionContext) {
  const profiles = createProfiles(context);
  const pinnedKeys = createPinnedKeys(context);
  const primaryStores = {
    contacts: createContacts(context, { profiles, pinnedKeys }),
    conversations: createConversationStore(context),
    timelines: createTimelineStore(context),
  };
  return {
    ...primaryStores,
    profiles,
    pinnedKeys,
    names: createNames(context, { ...primaryStores, profiles }),
    outbox: createOutbox(context),
    textPages: createTextPages(context, primaryStores),
    cases: createCaseStore(context, primaryStores),
    chatActivity: createChatActivity(context, primaryStores),
    chatSettings: createChatSettings(context, primaryStores),
    ownWatermarks: createOwnWatermarks(context, primaryStores),
    unread: createUnreadIndex(context, primaryStores),
  };
}

export type LocalStores = ReturnType<typeof createLocalStores>;
