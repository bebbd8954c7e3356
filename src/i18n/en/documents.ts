export const documents = {
  document: 'Document',
  preview: 'Document: {{fileName, isolate}}',
  previewWithCaption: '{{fileName, isolate}}: {{caption}}',
  summary: '[Document “{{fileName, isolate}}”. The file is not included.]',
  kilobytes: '{{size, number}} KB',
  megabytes: '{{size, number}} MB',
  label: '{{fileName, isolate}}. {{status}}',
  states: {
    stored: 'PDF · {{size}}',
    on_request: '{{size}} · Tap to download',
    pending: '{{size}} · Waiting to download',
    downloading: '{{percent}}% of {{size}} · Tap to pause',
    failed: 'Didn’t download. Tap to try again.',
    unavailable: 'No longer available',
    deleted: 'Deleted from this phone',
    upload_pending: '{{size}} · Waiting to upload',
    uploading: 'Uploading {{percent}}% of {{size}}',
  },
  form: {
    title: 'Send a document',
    notesTitle: 'Save a document',
    explanation: 'Choose a PDF of up to {{limit}}, or an image.',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    caption: 'Caption (optional)',
    captionTooLong: 'Shorten the caption to {{limit, number}} characters.',
    fileRequired: 'Choose a file first.',
    discardConfirmation: {
      title: 'Discard this document?',
      body: 'It has not been sent, and its caption will be lost.',
      confirmLabel: 'Discard',
    },
    faults: {
      not_pdf:
        '{{fileName, isolate}} is not a PDF or an image. Save it as a PDF and try again.',
      empty: '{{fileName, isolate}} is empty.',
      corrupted:
        '{{fileName, isolate}} is damaged or incomplete. Get a new copy and try again.',
      password_protected:
        '{{fileName, isolate}} is protected by a password. Save a copy without one and try again.',
      oversized:
        '{{fileName, isolate}} is too large. A PDF can be up to {{limit}}.',
      oversized_image:
        '{{fileName, isolate}} is too large. An image can be up to {{limit}}.',
      undecodable_image:
        '{{fileName, isolate}} is damaged, or is a kind of image that this phone can’t open.',
      unreadable:
        'That file couldn’t be read. If it is in cloud storage, download it to this phone and try again.',
    },
  },
  viewer: {
    page: 'Page {{position, number}} of {{total, number}}',
    origin: '{{senderName, isolate}} · {{time}}',
    faultTitle: 'Can’t open this document',
    tryAgain: 'Try again',
    faults: {
      not_pdf: 'The file is not a PDF. Ask the sender for a new copy.',
      corrupted: 'The file is damaged. Ask the sender for a new copy.',
      password_protected:
        'The file is protected by a password. Ask the sender for a copy without one.',
      not_stored: 'The file is no longer on this phone.',
      write_failed:
        'Opening it needs free space on this phone. Free some and try again.',
    },
  },
} as const;
