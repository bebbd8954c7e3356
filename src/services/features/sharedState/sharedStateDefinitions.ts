import type { ExpiryDays } from '@wardline/protocol';
import { AUTOMATIC_ACTION } from '../../messaging/payloads/actionRules';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import {
  completeSharedState,
  type CompletionServices,
  findDirectConversationState,
} from './completeSharedState';
import type { SharedState } from './sharedState';

declare module '../../messaging/model/types' {
  interface NoticeTypes {
    sharedState: {
      readonly kind: 'state_shared';
      readonly actorId: string;
      readonly expiryDays: ExpiryDays;
    };
  }
}

export const sharedStateDefinitions: DefinitionsOf<
  'request_state' | 'shared_state' | 'request_entries' | 'shared_entries',
  CompletionServices & { readonly sharedState: SharedState }
> = {
  request_state: {
    ...AUTOMATIC_ACTION,
    isManagerOnly: false,
    completeDraft: (services, conversationId, draft) => ({
      ...draft,
      unconfirmedState: findDirectConversationState(services, conversationId),
    }),
    applyAction: ({ sharedState }, origin, request) =>
      sharedState.applyRequest(origin, request),
  },

  shared_state: {
    ...AUTOMATIC_ACTION,
    isManagerOnly: true,
    completeDraft: completeSharedState,
    applyAction: ({ sharedState }, origin, state) =>
      sharedState.applyState(origin, state),
  },

  request_entries: {
    ...AUTOMATIC_ACTION,
    isManagerOnly: false,
    applyAction: ({ sharedState }, origin, request) =>
      sharedState.entryExchange.applyRequest(origin, request),
  },

  shared_entries: {
    ...AUTOMATIC_ACTION,
    isManagerOnly: false,
    completeDraft: ({ sharedState }, conversationId, draft) =>
      sharedState.entryExchange.completeResponse(conversationId, draft),
    applyAction: ({ sharedState }, origin, response) =>
      sharedState.entryExchange.applyResponse(origin, response),
  },
};
