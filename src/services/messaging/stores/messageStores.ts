import { createContacts } from '../../account/contacts/contacts';
import { createPinnedKeys } from '../../account/contacts/pinnedKeys';
import { createProfiles } from '../../account/contacts/profiles';
import { createCaseStore } from '../../features/cases/caseStore';
import { createTextPages } from '../../features/search/textPages';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createChatSettings } from '../conversations/chatSettings';
import { createConversationStore } from '../conversations/conversationStore';
import { createNames } from '../conversations/names';
import { createOutbox } from '../outbox/outbox';
import { createChatActivity } from '../timeline/chatActivity';
import { createTimelineStore } from '../timeline/timelineStore';
import { createOwnWatermarks } from '../unread/ownWatermarks';
import { createUnreadIndex } from '../unread/unreadIndex';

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
