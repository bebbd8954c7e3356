import {
  type ContentPayload,
  type DraftEnvelope,
  type Envelope,
  type ExpiryDays,
  isContentPayload,
  type Payload,
} from '@wardline/protocol';
import { limitExpiryDays } from '../../account/policy/limitExpiryDays';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type { ConversationSettings } from '../conversations/conversationSettings';
import { assignObjectKeys } from '../model/attachmentParts';
import type { PayloadRegistry } from '../payloads/payloadRegistry';
import { hashRevision } from '../payloads/revisionHashes';
import type { TimelineStore } from '../timeline/timelineStore';
import type { Outbox } from './outbox';
import type { OutboxItem } from './outboxItem';

interface CompletionServices extends Pick<
  SessionContext,
  'crypto' | 'getPolicy'
> {
  readonly payloads: PayloadRegistry;
  readonly timelines: TimelineStore;
  readonly conversationSettings: ConversationSettings;
  readonly outbox: Outbox;
}

/** A failed `set_expiry` item does not block the queue; later payloads still use its `expiryDays`. */
function getExpiryDays(
  { conversationSettings, outbox }: CompletionServices,
  conversationId: string,
): ExpiryDays {
  return outbox
    .listItems(conversationId)
    .reduce(
      (days, { failure, payload }) =>
        failure && payload.kind === 'set_expiry' ? payload.expiryDays : days,
      conversationSettings.getSettings(conversationId).expiryDays ?? 0,
    );
}

function completeQuote(
  services: CompletionServices,
  conversationId: string,
  quote: NonNullable<DraftEnvelope['quote']>,
): Envelope['quote'] {
  const original = services.timelines.findMessage(
    conversationId,
    quote.messageId,
  );
  return {
    ...quote,
    textHash: original && hashRevision(services, original, quote.revision),
    snippet:
      (original &&
        services.payloads.getQuoteSnippet(original, quote.revision)) ??
      '',
  };
}

/** Turns a draft into its wire payload, with its uploads and what it copies from the conversation's current state. */
export function completePayload(
  services: CompletionServices,
  {
    conversationId,
    payload: draft,
    uploads,
  }: Pick<OutboxItem, 'conversationId' | 'payload' | 'uploads'>,
): Payload {
  const { payloads } = services;
  if (!isContentPayload(draft)) {
    return payloads.completeDraft(conversationId, draft);
  }
  const attachments = assignObjectKeys(
    payloads.listAttachments(draft),
    uploads?.objectKeys ?? [],
  );
  const expiryDays = limitExpiryDays(
    services.getPolicy(),
    limitExpiryDays(
      { maxExpiryDays: draft.forwardedFrom?.expiryDays ?? 0 },
      getExpiryDays(services, conversationId),
    ),
  );
  return payloads.completeDraft(conversationId, {
    ...payloads.replaceAttachments(draft, attachments),
    ...(expiryDays > 0 && { expiryDays }),
    ...(draft.quote && {
      quote: completeQuote(services, conversationId, draft.quote),
    }),
    ...payloads.completeEnvelope(conversationId, draft),
  } as ContentPayload);
}
