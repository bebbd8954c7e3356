import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import { hasRightToLeftText } from '../../text/textDirection';
import { truncateText } from '../../text/truncation';
import { getContentText, type PayloadTexts } from './payloadText';

const MAX_PREVIEW_LENGTH = 160;

/** One line of at most 160 characters, plus an ellipsis where it is truncated. */
export function formatPreviewLine(text: string): string {
  return truncateText(text.replace(/\s+/g, ' ').trim(), MAX_PREVIEW_LENGTH);
}

export function getMessagePreview(
  texts: PayloadTexts,
  { content, forwardedFrom }: Pick<MessageEntry, 'content' | 'forwardedFrom'>,
): string {
  const preview = getContentText(texts, content.kind).getPreview(content);
  return formatPreviewLine(
    forwardedFrom ? t('forwarding.preview', { preview }) : preview,
  );
}

/** The patient reference is first, so that truncation keeps it. */
export function prependPatient(patientReference: string, text: string): string {
  return patientReference
    ? t('cases.withPatient', { reference: patientReference, text })
    : text;
}

/** For `text` that stands for a message outside its timeline. */
export function prependContentPatient(
  texts: PayloadTexts,
  { content, forwardedFrom }: MessageEntry,
  text: string,
): string {
  const caseName = forwardedFrom?.caseName;
  return prependPatient(
    getContentText(texts, content.kind).getPatientReference?.(content) ??
      (caseName?.patientReference || caseName?.title || ''),
    text,
  );
}

/** Isolating `sender` would lay out a right-to-left `preview` from left to right. */
export function formatPreviewWithSender(
  sender: string,
  preview: string,
): string {
  return t(
    hasRightToLeftText(preview)
      ? 'chats.rightToLeftPreviewWithSender'
      : 'chats.previewWithSender',
    { sender, preview },
  );
}
