export const reregistration = {
  title: '{{name, isolate}}’s number is on a new phone',
  advice:
    'A number can be stolen or reassigned. Check it’s really them by another route, such as in person or through the switchboard. Your messages wait until you confirm.',
  needsConfirmation: 'New phone. Confirm it’s them first.',
  claimedName: 'Name entered on the new phone',
  setupIncomplete:
    'You can confirm once the new phone has finished setting up.',
  confirmerTitle: '{{name, isolate}} has to confirm your new phone',
  confirmerText:
    'They’ve been asked in Contacts. You can message each other once they confirm.',
  lostTitle_one: '{{count}} earlier colleague is no longer connected',
  lostTitle_other: '{{count}} earlier colleagues are no longer connected',
  lostText:
    'They changed phone too, or didn’t recognise this one. To reconnect, send them an invite from Contacts, or find them in the directory.',
  dismiss: 'Got it',
  demotionOffer:
    '{{name, isolate}} became an admin of {{title, isolate}} while you changed phone. You’re an admin again.',
  keepAdmin: 'Keep as admin',
  demoteAdmin: 'Remove admin role',
  rejectedPeer:
    'You’re no longer connected with {{name}}, so your messages wait. To reconnect, send them an invite from Contacts, then confirm their phone.',
  pendingTitle: 'Waiting for colleagues to confirm it’s you',
  pendingColleagues_one:
    '{{count}} colleague has been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
  pendingColleagues_other:
    '{{count}} colleagues have been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
  pendingGroups_one:
    '{{count}} group has been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
  pendingGroups_other:
    '{{count}} groups have been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
  pendingColleaguesAndOneGroup_one:
    '{{count}} colleague and 1 group have been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
  pendingColleaguesAndOneGroup_other:
    '{{count}} colleagues and 1 group have been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
  pendingColleaguesAndGroups_one:
    '{{count}} colleague and {{groupCount}} groups have been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
  pendingColleaguesAndGroups_other:
    '{{count}} colleagues and {{groupCount}} groups have been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.',
} as const;
