export const safetyCode = {
  title: 'Safety code',
  checked: 'Code checked',
  checkedHint:
    'Turn on once every digit matches. It turns off if they change phone.',
  compare: 'Compare safety code',
  showOwn: 'Show my safety code',
  ownPhone: 'Your phone',
  phoneLabel: '{{name, isolate}}’s phone',
  ownInstructions:
    'Read these digits to a colleague who is checking your new phone, in person or on a call where they know your voice.',
  newPhoneInstructions:
    'Ask {{name}} to open Contacts on the new phone and tap “Show my safety code”. Compare in person or on a call where you know their voice.',
  instructions:
    'Compare these digits with the ones {{name}} sees for you, in person or on a call where you know their voice.',
  explanation:
    'If they match, your messages reach their phone and nobody is in between. If they don’t, send no patient details and tell {{administrator}}.',
} as const;
