import type { Attachment } from '@wardline/protocol';
import { getEnvelopeAlertHint } from '../../messaging/payloads/alertHints';
import type {
  DefinitionsOf,
  MediaType,
} from '../../messaging/payloads/payloadDefinition';

declare module '../../messaging/model/types' {
  interface ContentTypes {
    document: {
      readonly kind: 'document';
      readonly text: string;
      readonly fileName: string;
      /** One element, which is null once it has been deleted from this device's vault. */
      readonly files: readonly (Attachment | null)[];
    };
  }
  interface SummaryTypes {
    document: Omit<ContentTypes['document'], 'files'>;
  }
}

export const DOCUMENT_MEDIA_TYPE: MediaType = {
  renderThumbnail: null,
  readTrigger: 'open',
};

export const documentDefinitions: DefinitionsOf<'document'> = {
  document: {
    createContent: ({ kind, text, fileName, files }) => ({
      kind,
      text,
      fileName,
      files,
    }),
    getPrimaryText: content => content.text,
    getSearchText: ({ fileName, text }) =>
      [fileName, text].filter(Boolean).join('\n'),
    summarizeContent: ({ content: { kind, text, fileName } }) => ({
      kind,
      text,
      fileName,
    }),
    getAlertHint: getEnvelopeAlertHint,
    attachments: { field: 'files', mediaType: DOCUMENT_MEDIA_TYPE },
    correctableField: 'text',
    retention: 'independent',
    restatedBy: 'text',
    getForwardContent: ({ kind, text, fileName }) => ({ kind, text, fileName }),
    getResendContent: (_services, { content: { files, ...content } }) =>
      files.some(Boolean) ? content : null,
  },
};
