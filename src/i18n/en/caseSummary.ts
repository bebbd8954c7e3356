/** Plain text for the patient record, so the user appears by name, never as "You". */
export const caseSummary = {
  chat: 'Chat: {{title}}',
  status: 'Status: {{status}}',
  statusAtLastSync: 'Status at last sync: {{status}}',
  unknownStatus: 'Unknown',
  lastSync: 'Last complete sync: {{time}}',
  syncCaveats: {
    unsynced:
      'May be out of date: this phone isn’t in sync. Any later reply, correction or conclusion is missing.',
    not_member:
      'May be out of date: this phone is no longer in the chat. Any later reply, correction or conclusion is missing.',
  },
  cardUnavailable: 'The card is not available. Earlier replies may be missing.',
  postedEarlier:
    'Posted by {{author, isolate}}. Earlier replies may be missing.',
  posted: 'Posted by {{author}}, {{time}}',
  sharedAgain: 'Shared again by {{author}}, {{time}}',
  originalCase: 'Second opinion on a case in: {{source}}',
  referral:
    'Second opinion asked of {{chatTitle, isolate}}. Only replies posted to this case are included.',
  field: '{{label}}: {{value}}',
  selection: 'Selected messages',
  caseSelection: 'Selected messages from case: {{title}}',
  selectionCaveat:
    'This is a selection. Earlier and later messages are not included.',
  omission_one: '{{count}} message left out here (not selected)',
  omission_other: '{{count}} messages left out here (not selected)',
  repliesOmitted: '[The replies to this case are not included]',
  hiddenMessages_one:
    'Incomplete: {{count}} message left out (expired, deleted from this phone, or from a blocked person).',
  hiddenMessages_other:
    'Incomplete: {{count}} messages left out (expired, deleted from this phone, or from a blocked person).',
  logGap: 'May be incomplete: this phone missed some messages in this chat.',
  marks: {
    conclusion: 'conclusion',
    staleConclusion: 'conflicting conclusion, not applied',
    forwarded: 'forwarded from {{author}}, written {{time}}',
    forwardedWithSource:
      'forwarded from {{author}}, written {{time}} in {{source, isolate}}',
    urgent: 'urgent',
    urgencyWithdrawn: 'urgency withdrawn',
    corrected: 'corrected {{time}}',
    correctedByMember: 'corrected by {{name, isolate}} {{time}}',
    unsent: 'not sent',
  },
  quote: 'In reply to {{author, isolate}}: “{{snippet}}”',
  correctedQuote:
    'In reply to {{author, isolate}}: “{{snippet}}” (corrected since)',
  unavailableQuote: 'In reply to a message that is not available',
  photos_one: 'Photos: {{count}}, not included',
  photos_other: 'Photos: {{count}}, not included',
  consent_one: 'Patient consent recorded for {{count}} photo',
  consent_other: 'Patient consent recorded for {{count}} photos',
  noConsent_one: 'No consent recorded for {{count}} photo',
  noConsent_other: 'No consent recorded for {{count}} photos',
  photoCaption:
    'Photo {{position}} of {{photoCount}} from {{author}}, {{time}}',
  photoConsent: 'Patient consent recorded',
  noPhotoConsent: 'No consent recorded',
  unsupportedAction:
    'May have been changed in a way that this version of Wardline can’t show.',
  earlierRevision: '[Before correction: {{text}}]',
  deletedRevision: '[Before correction: deleted from this phone]',
  unsentCorrection: '[Correction not sent: {{text}}]',
  unsentDeletion: '[Deletion not sent]',
  notAcknowledged: 'Not acknowledged by anyone',
  acknowledged: 'Acknowledged {{time}} {{name, isolate}}',
  reaction: 'Reacted {{reaction}}: {{people}}',
  earlierReaction: 'Reacted {{reaction}} before correction: {{people}}',
  earlierReactionToText:
    'Reacted {{reaction}} before correction, to “{{text}}”: {{people}}',
  emojiNames: {
    '👍': 'thumbs up',
    '✅': 'done',
    '❤️': 'heart',
    '🙏': 'thanks',
    '😮': 'surprised',
    '❓': 'question',
  },
  reopening: '{{time}} {{actor, isolate}} reopened the case',
  staleReopening:
    '{{time}} {{actor, isolate}} tried to reopen the case without having seen its latest conclusion. It stayed resolved',
  footer: 'Copied from Wardline by {{author}}, {{time}}',
  exportFooter: 'Exported from Wardline by {{author}}, {{time}}',
} as const;
