import { getEnvelopeAlertHint } from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';

declare module '../../messaging/model/types' {
  interface ContentTypes {
    text: { readonly kind: 'text'; readonly text: string };
  }
  interface SummaryTypes {
    text: ContentTypes['text'];
  }
}

export const textDefinitions: DefinitionsOf<'text'> = {
  text: {
    createContent: ({ kind, text }) => ({ kind, text }),
    getPrimaryText: content => content.text,
    getSearchText: content => content.text,
    summarizeContent: message => message.content,
    attachments: null,
    correctableField: 'text',
    retention: 'independent',
    restatedBy: 'text',
    getAlertHint: getEnvelopeAlertHint,
    getForwardContent: content => content,
    getResendContent: (_services, message) => message.content,
  },
};
