export const invites = {
  invite: 'Invite a colleague',
  explanation:
    'Whoever enters this code is connected with you straight away, so send it to one colleague only.',
  creating: 'Creating your invite code',
  creationFailed: 'No invite code yet',
  share: 'Share invite',
  shareFailed: 'Sharing didn’t open. Copy the code instead.',
  copy: 'Copy code',
  copied: 'Code copied',
  expiry: 'Works once, until {{expiry}}',
  invitation:
    'Join me on Wardline, the encrypted messenger for medical professionals.\n\nMy invite code is {{code}}. Enter it under Contacts. It works once, until {{expiry}}.\n\nGet the app: {{downloadUrl}}',
  redeem: 'Enter an invite code',
  redeemDescription:
    'Type the code a colleague gave you, or paste their whole invitation. You’ll see each other’s profile and phone number.',
  codeLabel: 'Invite code',
  codePlaceholder: 'ABCD-2345',
  connect: 'Connect',
  malformedCode:
    'An invite code has 8 letters and digits, and never 0, 1, I, L or O.',
  ownerBlocked:
    'This invite is from someone you blocked. Unblock them under Contacts first.',
} as const;
