export const en = {
  /** Each fits one SMS in the GSM 7-bit alphabet, which lacks á, ê, í, ó, ú and ’. Pages are also read aloud. */
  sms: {
    code: 'Your Wardline code is {{code}}. It expires in {{minuteCount}} minutes. Never share it.',
    urgent: 'You have an urgent message. Open Wardline now.',
    unread:
      'Your urgent Wardline message has not been read after 5 minutes. Phone your colleague.',
    reminder: 'You have a message waiting. Open Wardline to receive it.',
    test: 'This is your Wardline test alert. Urgent messages reach you this way.',
  },
  /** Inserted into HTML without escaping. */
  joinPage: {
    title: 'Join a group on Wardline',
    introduction:
      'Wardline is the encrypted messenger for medical professionals. An admin approves each person who asks to join.',
    open: 'Open in Wardline',
    manualEntry:
      'Or choose “Join a group” under Contacts, and enter this code:',
    incomplete: 'This link is incomplete. Ask the sender for it again.',
    noScript:
      'Copy this page’s address, and paste it into “Join a group” under Contacts in Wardline.',
    installTitle: 'New to Wardline?',
    install: 'Install the app, then open this link again.',
    download: 'Get Wardline',
    noDownloadUrl: 'The message with this link says where to get it.',
  },
};
