export const joinRequests = {
  title: 'Join requests',
  waiting_one: '{{count}} person wants to join',
  waiting_other: '{{count}} people want to join',
  emptyTitle: 'Nobody is waiting',
  emptyBody: 'People who ask to join your groups appear here.',
  disclosure:
    'People you approve read new messages, and any open jobs with their patient references.',
  section: 'For {{groups}}',
  reviewSection: 'Check first: for {{groups}}',
  warnings: {
    other_admin:
      'This phone didn’t create the code, so it can’t check the request. Approve only someone you expect.',
    code_revoked: 'Sent with a code that has since been revoked.',
    repeated: 'Asking again after being declined or removed.',
    unconfirmed_key:
      'This number is on a new phone that hasn’t been confirmed. A number can be stolen or reassigned, so check it’s really them by another route.',
    invalid:
      'This request doesn’t match your code, so it can’t be approved. Decline it and tell {{administrator}}.',
  },
  knownAs: 'You knew this number as {{name, isolate}}',
  approve: 'Approve',
  approveNamed: 'Approve {{name}}',
  approveTitle: 'Approve {{name}}?',
  decline: 'Decline',
  declineNamed: 'Decline {{name}}',
  approveAll: 'Approve all ({{requestCount}})',
  approveAllTitle_one: 'Approve {{count}} person?',
  approveAllTitle_other: 'Approve {{count}} people?',
  approveAllBody:
    'They’ll become your connections. In the groups they asked for, they’ll read new messages, and any open jobs with their patient references.',
  selfDeclared_one:
    '{{count}} profile is self-declared. Anyone who got the code could have entered that name.',
  selfDeclared_other:
    '{{count}} profiles are self-declared. Anyone who got the code could have entered those names.',
  excluded_one: 'Leaves out {{count}} request to decide by itself',
  excluded_other: 'Leaves out {{count}} requests to decide one by one',
  approveSuccess_one: '{{count}} person added',
  approveSuccess_other: '{{count}} people added',
  notAdmitted_one: '{{count}} person couldn’t be added to every group.',
  notAdmitted_other: '{{count}} people couldn’t be added to every group.',
  noCapacity_one: 'There’s no room in {{groups}}. {{count}} person is waiting.',
  noCapacity_other:
    'There’s no room in {{groups}}. {{count}} people are waiting.',
  declineAll: 'Decline all',
  declineAllTitle_one: 'Decline {{count}} request?',
  declineAllTitle_other: 'Decline {{count}} requests?',
  declineAllBody: 'They’re told that they weren’t added, and can ask again.',
  own: {
    pending_one: 'Waiting to join {{count}} group',
    pending_other: 'Waiting to join {{count}} groups',
    declined_one: 'Not added to {{count}} group',
    declined_other: 'Not added to {{count}} groups',
    codeFrom: 'Code from {{name, isolate}}',
    withdrawConfirmation: {
      title: 'An admin has yet to approve you',
      body: 'The groups appear in Chats once you’re added.',
      confirmLabel: 'Withdraw request',
      cancelLabel: 'Keep waiting',
    },
    withdrawSuccess: 'Request withdrawn',
    dismissConfirmation: {
      title: 'An admin declined your request',
      body: 'If that’s a mistake, talk to them and enter the code again.',
      confirmLabel: 'Dismiss',
    },
    dismissSuccess: 'Dismissed',
  },
  placement: {
    title: 'Placement ended',
    offer_one: 'Review {{count}} person to remove',
    offer_other: 'Review {{count}} people to remove',
    explanation:
      'Removes the selected people from {{groups}}. Anyone you untick stays.',
    keepAll: 'Keep everyone',
    keepConfirmation: {
      title: 'Keep everyone in these groups?',
      body: 'They go on reading new messages, and no admin is asked about them again.',
      confirmLabel: 'Keep everyone',
    },
    keepSuccess: 'Everyone stays',
    emptyTitle: 'Nobody is left to remove',
  },
} as const;
