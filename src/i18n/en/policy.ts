export const policy = {
  administrator: 'your administrator',
  administratorWithContact: 'your administrator ({{supportContact, isolate}})',
  providedBy: 'Provided by {{operatorName, isolate}}',
  supportLine: 'Support: {{supportContact, isolate}}',
  privacyNotice: 'Privacy notice',
  section: 'Your organisation',
  operatorSubtitle: 'Provides Wardline and sets its rules',
  support: 'Support',
  deletionLimit: 'Deletion limit',
  deletionLimitSubtitle:
    'For all new messages once read, including My notes and your vault photos.',
  export: 'Exporting',
  screenshots: 'Screenshots',
  notAllowed: 'Not allowed',
  expiryLimit_one: 'Your organisation’s limit is {{count}} day',
  expiryLimit_other: 'Your organisation’s limit is {{count}} days',
} as const;
