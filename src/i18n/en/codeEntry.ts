export const codeEntry = {
  title: 'Enter the code',
  code: '6-digit code',
  verify: 'Verify',
  resend: 'Resend code',
  call: 'Call me instead',
  sentNotices: {
    sms: 'A new code is on its way.',
    voice: 'Answer the call to hear your code.',
  },
  failureTitles: {
    sms: 'The text couldn’t be sent',
    voice: 'The call couldn’t be made',
  },
  failureAdvice:
    'A failed attempt doesn’t count towards your {{limit}} codes an hour. Check the number and try again. If it keeps happening, tell {{administrator}}.',
  descriptions: {
    pending: 'We’re sending a code to {{phone}}.',
    sms: 'We’ve texted a code to {{phone}}.',
    voice: 'We’re calling {{phone}}.',
    failed: 'We couldn’t reach {{phone}}.',
    unknown: 'Use the code you received on {{phone}}.',
  },
  inviteTitle: 'You need an invite',
  inviteDescription:
    'Wardline is by invitation here. Type the code a colleague gave you, or paste their whole invitation. You’ll see each other’s profile and phone number.',
  inviteAdvice: 'No colleague to invite you? Contact {{administrator}}.',
  rejectedTitle: 'Number not approved',
  rejectedDescription:
    '{{phone}} isn’t approved for Wardline. Try the number your organisation has for you.',
  changeNumber: 'Use another number',
  resendDelay: 'No code? Ask for a new text or a call in {{countdown}}',
  lockout_one: 'Too many wrong codes. Try again in {{count}} minute.',
  lockout_other: 'Too many wrong codes. Try again in {{count}} minutes.',
} as const;
