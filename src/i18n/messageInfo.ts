import type { RecipientState } from '../services/messaging/receipts/delivery';

const SECTION_TITLES: Record<RecipientState, string> = {
  not_delivered: 'Not delivered',
  sent: 'Not received yet',
  delivered: 'Received, not read',
  read: 'Read',
};

export const messageInfoText = {
  title: 'Message info',
  search: 'Search recipients',
  formatSentAt: (time: string) => `Sent: ${time}`,
  formatEditedAt: (time: string) =>
    `Corrected: ${time}. Receipts are for the correction.`,
  formatSection: (state: RecipientState, count: number) =>
    `${SECTION_TITLES[state]} (${count})`,
  noRecipientsTitle: 'No recipients',
  noRecipientsBody: 'Nobody else was in this chat when you sent the message.',
  unavailableTitle: 'Message unavailable',
  unavailableBody: 'It has been deleted, so there are no receipts to show.',
};
