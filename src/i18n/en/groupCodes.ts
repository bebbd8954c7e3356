export const groupCodes = {
  invite: 'Invite with a code',
  title: 'Group codes',
  explanation:
    'Anyone with a code or its link can ask to join. They’re added only when an admin approves.',
  emptyTitle: 'No active codes',
  emptyBody:
    'One code lets a whole department ask to join one or more of your groups.',
  create: 'Create code',
  createAnother: 'New code',
  formTitle: 'New group code',
  groupsLabel: 'Groups',
  noGroupError: 'Choose at least one group.',
  tooManyGroupsError: 'One code covers up to {{limit}} groups.',
  lifetimeLabel: 'Expires after',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  maxUseLabel: 'Most people who can use it',
  placementSwitch: 'Placement end date',
  placementHint: 'On that day, admins are asked to remove whoever joined.',
  placementEnd: 'Placement ends {{date}}',
  months_one: '{{count}} month',
  months_other: '{{count}} months',
  weekStepper: {
    label: 'Week',
    earlierLabel: 'One week earlier',
    laterLabel: 'One week later',
  },
  expiry: 'Works until {{expiry}}',
  usage: 'Used by {{useCount}} of {{maxUseCount}} people',
  share: 'Share link',
  invitation:
    'Join my group on Wardline, the encrypted messenger for medical professionals: {{link}}\n\nOr choose “Join a group” under Contacts and enter {{code}}. It works until {{expiry}}.\n\nGet the app: {{downloadUrl}}',
  revoke: 'Revoke',
  revokeConfirmation: {
    title: 'Revoke this code?',
    body: 'The code and its link stop working. Members stay. Anyone still waiting can only be approved one by one.',
    confirmLabel: 'Revoke code',
  },
  revokeSuccess: 'Code revoked',

  join: 'Join a group',
  joinDescription: 'Type the group code, or paste the link or whole message.',
  switchToGroupCode: 'I have a group code',
  codeLabel: 'Group code',
  wrongLength:
    'A group code has {{expectedLength}} letters and digits. This has {{length}}.',
  notFound:
    'There’s no complete group code here. Copy the link or message again.',
  isInviteCode:
    'That looks like a colleague’s invite code. Use “Enter an invite code” under Contacts.',
  isGroupCode:
    'That’s a group code, which you can use once you’ve registered. To register, ask a colleague for their own invite code.',
  summary_one: 'Invites you to {{count}} group',
  summary_other: 'Invites you to {{count}} groups',
  privacy:
    'Admins will see your profile. You and whoever approves you will see each other’s phone number.',
  fullGroups_one:
    '{{count}} of these groups is full. You can join it when a member leaves.',
  fullGroups_other:
    '{{count}} of these groups are full. You can join them when members leave.',
  alreadyMember: 'You’re already in every group that this code covers.',
  groupFull: 'Group is full. Ask its admin to make room, then try again.',
  ask: 'Ask to join',
  askSuccess: 'Request sent',
  linkNeedsInvite:
    'Your group link is saved, but isn’t an invite. Ask whoever sent it for an invite code.',
  linkSaved: 'Your group link is saved. Register, and you can ask to join.',
} as const;
