import type { AcknowledgementState } from '../services/features/urgency/acknowledgements';
import type { SenderAlertKind } from '../services/features/urgency/senderAlerts';

const NOT_ALERTED_ADVICE = 'They have not been alerted. Phone them.';

export const urgencyText = {
  urgent: 'Urgent',
  urgentCorrection: 'Urgent correction',
  outsideCase: 'Not from this case',
  withdrawn: 'No longer urgent',
  acknowledge: 'Acknowledge',
  acknowledgedByYou: 'Urgent · You acknowledged',
  acknowledgementQueued: 'Acknowledgement not sent yet',
  acknowledgedOffline:
    'You’re offline. The sender will see your acknowledgement once you reconnect.',
  withdraw: 'Withdraw urgency',
  listLabel: 'Urgent messages',
  showRecipients: 'See who',
  markUrgent: 'Mark as urgent',
  unmarkUrgent: 'Send as a normal message',
  explanation: 'Passes mute, and stays on top until acknowledged.',
  restricted: 'Only admins can send urgent messages in this group.',
  restrictedDraft:
    'Only admins can send urgent messages here. This will go as a normal one.',
  limitTitle: 'Limit urgent messages to admins',
  limitSubtitle: 'Urgent messages pass everyone’s mute',
  withdrawConfirmation: {
    title: 'Withdraw the urgency?',
    body: 'The message stays in the chat, but nobody is asked to acknowledge it.',
    confirmLabel: 'Withdraw urgency',
  },
  formatBannerCount: (count: number) => `${count} urgent messages need you`,
  formatProgress: (acknowledgedCount: number, recipientCount: number) => {
    if (recipientCount > 1) {
      return `Urgent · ${acknowledgedCount} of ${recipientCount} acknowledged`;
    }
    return `Urgent · ${acknowledgedCount > 0 ? 'Acknowledged' : 'Not acknowledged'}`;
  },
  formatCall: (name: string) => `Call ${name}`,
  formatAlertSubject: (recipients: string, preview: string) =>
    `To ${recipients}: ${preview}`,
};

export const senderAlertText: Readonly<
  Record<SenderAlertKind, { title: string; text: string }>
> = {
  not_sent: { title: 'Urgent message not sent', text: NOT_ALERTED_ADVICE },
  not_delivered: {
    title: 'Urgent message not delivered',
    text: NOT_ALERTED_ADVICE,
  },
  downgraded: {
    title: 'Sent as a normal message',
    text: `${urgencyText.restricted} ${NOT_ALERTED_ADVICE}`,
  },
  unacknowledged: {
    title: 'Not acknowledged after 5 minutes',
    text: 'They may not have seen it. Phone them.',
  },
};

const STATE_LABELS: Record<AcknowledgementState, string> = {
  not_alerted: 'Not alerted',
  waiting: 'Delivered, not acknowledged',
  acknowledged: 'Acknowledged',
};

export const acknowledgementsText = {
  title: 'Acknowledgements',
  search: 'Search recipients',
  unavailableTitle: 'This message is no longer available',
  unavailableBody: 'It was deleted. Go back to the chat.',
  formatSection: (state: AcknowledgementState, count: number) =>
    `${STATE_LABELS[state]} (${count})`,
};
