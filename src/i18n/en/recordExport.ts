export const recordExport = {
  title: 'Export for the record',
  select: 'Select to export',
  selectedCount_one: '{{count}} selected',
  selectedCount_other: '{{count}} selected',
  selectionHint: 'Tap the messages to export',
  exportSelection: 'Export',
  cancelSelection: 'Cancel selection',
  wholeCase:
    'The case and all its replies become a PDF, with names, times and corrections.',
  selection_one:
    '{{count}} selected message becomes a PDF, with its author, time and corrections.',
  selection_other:
    '{{count}} selected messages become a PDF, with names, times and corrections.',
  attachmentsOmitted: 'Documents and voice notes are listed, but not included.',
  referenceHint: 'A bed or hospital number. It’s printed on every page.',
  referenceRequired:
    'Enter the patient’s reference, so that no page is misfiled.',
  severalCases:
    'You’ve selected more than one case. Check that they’re about the same patient.',
  includePhotos_one: 'Include {{count}} photo',
  includePhotos_other: 'Include {{count}} photos',
  noConsent_one: 'No patient consent is recorded for {{count}} photo.',
  noConsent_other: 'No patient consent is recorded for {{count}} photos.',
  outdated:
    'This phone isn’t in sync, so later replies or corrections may be missing. The PDF says so.',
  unencrypted:
    'The PDF isn’t encrypted, and deleting messages won’t delete it. Send it only to the patient record.',
  announced: 'Everyone in the chat will see that you exported it.',
  notAllowedTitle: 'Export is switched off',
  notAllowedBody: 'Your organisation doesn’t allow exports from Wardline.',
  emptyTitle: 'Nothing to export',
  emptyBody:
    'These messages are no longer on this phone. Go back and select others.',
  pinTitle: 'Enter your PIN to export',
  creating: 'Creating the PDF',
  incompleteTitle: 'The PDF can’t show everything',
  escapes:
    'Some characters, such as emoji, Arabic, Hebrew or Chinese, appear as codes like [U+4E2D]. Check the PDF before you file it.',
  missingPhotos_one:
    '{{count}} photo isn’t on this phone. The PDF says where it’s missing.',
  missingPhotos_other:
    '{{count}} photos aren’t on this phone. The PDF says where they’re missing.',
  shareAnyway: 'Export anyway',
  tooLarge:
    'These photos are too large for one PDF. Leave them out, or select fewer messages.',
  outcomes: {
    shared: 'PDF exported. Check that it has reached the patient record.',
    unannounced: 'PDF exported, but the chat couldn’t be told.',
    cancelled: 'Nothing was exported.',
  },
  notices: {
    case: {
      byYou: 'You exported this case as a PDF',
      byOther: '{{actor, isolate}} exported this case as a PDF',
    },
    caseWithPhotos: {
      byYou: 'You exported this case as a PDF, with photos',
      byOther: '{{actor, isolate}} exported this case as a PDF, with photos',
    },
    messages: {
      byYou_one: 'You exported {{count}} message as a PDF',
      byYou_other: 'You exported {{count}} messages as a PDF',
      byOther_one: '{{actor, isolate}} exported {{count}} message as a PDF',
      byOther_other: '{{actor, isolate}} exported {{count}} messages as a PDF',
    },
    messagesWithPhotos: {
      byYou_one: 'You exported {{count}} message as a PDF, with photos',
      byYou_other: 'You exported {{count}} messages as a PDF, with photos',
      byOther_one:
        '{{actor, isolate}} exported {{count}} message as a PDF, with photos',
      byOther_other:
        '{{actor, isolate}} exported {{count}} messages as a PDF, with photos',
    },
  },
  droppedAnnouncement: 'The chat wasn’t told about your export',
  pdf: {
    reference: 'Patient reference: {{reference}}',
    enteredReference: 'Patient reference (entered at export): {{reference}}',
    pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
    escapeNote:
      '[U+…] is the Unicode number of a character that this PDF cannot show. Read the original in Wardline.',
    missingPhoto: 'Not included: the photo is not on this phone',
  },
} as const;
