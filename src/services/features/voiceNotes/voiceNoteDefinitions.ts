import type { RecordingAttachment } from '@wardline/protocol';
import { getEnvelopeAlertHint } from '../../messaging/payloads/alertHints';
import type {
  DefinitionsOf,
  MediaType,
} from '../../messaging/payloads/payloadDefinition';

export type RecordingMetadata = Pick<
  RecordingAttachment,
  'durationMs' | 'waveform'
>;

declare module '../../messaging/model/types' {
  interface ContentTypes {
    voice: {
      readonly kind: 'voice';
      /** One element, which is null when it was deleted from this device. */
      readonly recordings: readonly (RecordingAttachment | null)[];
    };
  }
  interface SummaryTypes {
    voice: ContentTypes['voice'];
  }
}

export const VOICE_MEDIA_TYPE: MediaType = {
  renderThumbnail: null,
  readTrigger: 'open',
};

export const voiceNoteDefinitions: DefinitionsOf<'voice'> = {
  voice: {
    createContent: ({ kind, recordings }) => ({ kind, recordings }),
    getPrimaryText: () => '',
    getSearchText: () => '',
    summarizeContent: message => message.content,
    attachments: {
      field: 'recordings',
      mediaType: VOICE_MEDIA_TYPE,
    },
    getAlertHint: getEnvelopeAlertHint,
    correctableField: null,
    retention: 'independent',
    restatedBy: 'text',
    getForwardContent: ({ kind }) => ({ kind }),
    getResendContent: (_services, { content: { kind, recordings } }) =>
      recordings.some(Boolean) ? { kind } : null,
  },
};
