import type { Account } from '@wardline/protocol';
import { formatCount, formatNameList, isolateName } from './common';

export const contactsText = {
  title: 'Contacts',
  search: 'Search by name or phone',
  requests: 'Requests',
  colleagues: 'Colleagues',
  sentRequests: 'Sent requests',
  emptyTitle: 'No colleagues yet',
  emptyBody: 'Invite someone you work with, or find them in the directory.',
  noMatchTitle: 'No colleague matches',
  noMatchBody:
    'You can chat with people you’re connected to. Find others in Contacts.',
  openContacts: 'Go to Contacts',
  verified: 'Verified',
  selfDeclared: 'Self-declared',
  requestSent: 'Request sent',
  message: 'Message',
  call: 'Call',
  callFailed: 'This phone couldn’t start the call.',
  blockedPeople: 'Blocked people',
  blockedExplanation:
    'You don’t see messages or requests from these people. They aren’t told.',
  noBlockedTitle: 'Nobody is blocked',
  noBlockedBody: 'To block someone, open their profile from Contacts.',
  formatConcealedBlocks: (count: number) =>
    count === 1
      ? '1 person is still blocked from your earlier phone. Their name appears once a colleague has confirmed this phone.'
      : `${count} people are still blocked from your earlier phone. Their names appear once a colleague has confirmed this phone.`,
  formatMessageLabel: (name: string) => `Message ${name}`,
};

export interface ContactActionText {
  readonly label: string;
  /** Read by screen readers, which meet the button apart from its row. */
  readonly formatLabel: (name: string) => string;
  readonly formatSuccess: (name: string) => string;
  /** The body of the confirmation sheet. An action without one runs at once. */
  readonly warning?: string;
}

export const contactActionText = {
  connect: {
    label: 'Connect',
    formatLabel: name => `Connect with ${name}`,
    formatSuccess: name => `Request sent to ${name}`,
  },
  accept: {
    label: 'Accept',
    formatLabel: name => `Accept ${name}`,
    formatSuccess: name => `You’re now connected with ${name}`,
  },
  decline: {
    label: 'Decline',
    formatLabel: name => `Decline ${name}`,
    formatSuccess: () => 'Request declined',
  },
  withdraw: {
    label: 'Withdraw',
    formatLabel: name => `Withdraw request to ${name}`,
    formatSuccess: () => 'Request withdrawn',
  },
  block: {
    label: 'Block',
    formatLabel: name => `Block ${name}`,
    formatSuccess: name => `${isolateName(name)} is blocked`,
    warning:
      'You won’t see their requests or messages, even urgent ones or those in groups you share. They aren’t told.',
  },
  unblock: {
    label: 'Unblock',
    formatLabel: name => `Unblock ${name}`,
    formatSuccess: name => `${isolateName(name)} is unblocked`,
  },
  confirm: {
    label: 'Confirm',
    formatLabel: name => `Confirm ${name}’s new phone`,
    formatSuccess: name => `${isolateName(name)}’s new phone is confirmed`,
    warning:
      'Whoever holds that phone will get your waiting and future messages, and rejoin the groups you manage. Confirm only if you’ve checked that it’s them.',
  },
  reject: {
    label: 'Reject',
    formatLabel: name => `Reject ${name}’s new phone`,
    formatSuccess: () => 'New phone rejected',
    warning:
      'They’ll be removed from your colleagues and the groups you manage, and that phone gets none of your direct messages. Your chat history stays here.',
  },
} satisfies Record<string, ContactActionText>;

export const directoryText = {
  title: 'Directory',
  browse: 'Browse the directory',
  professionFilter: 'Profession',
  allProfessions: 'All',
  searching: 'Searching the directory',
  showMore: 'Show more',
  noResults:
    'No new colleagues found. Only people who chose to be listed appear here, and a phone number must be complete.',
  queryTooLong:
    'That search is too long. Try a name, specialisation or organisation.',
};

export const profileText = {
  title: 'Profile',
  profession: 'Profession',
  specialisation: 'Specialisation',
  organisation: 'Organisation',
  phone: 'Phone',
  verifiedExplanation:
    'Your Wardline administrator has checked this name and profession.',
  selfDeclaredExplanation:
    'This person entered these details. Nobody has checked them.',
  unavailableTitle: 'Profile unavailable',
  unavailableBody:
    'This person has left Wardline or isn’t listed in the directory.',
  stateNotes: {
    none: 'Connect to message each other. You’ll see each other’s phone number once they accept.',
    incoming:
      'Wants to connect. If you accept, you’ll see each other’s phone number.',
    outgoing: 'Request sent. You can message them once they accept.',
    blocked: 'Blocked. You don’t see their messages or requests.',
  },
};

export const reregistrationText = {
  formatTitle: (name: string) =>
    `${isolateName(name)}’s number is on a new phone`,
  advice:
    'A number can be stolen or reassigned. Check it’s really them by another route, such as in person or through the switchboard. Your messages wait until you confirm.',
  needsConfirmation: 'New phone. Confirm it’s them first.',
  claimedName: 'Name entered on the new phone',
  setupIncomplete:
    'You can confirm once the new phone has finished setting up.',
  pendingTitle: 'Waiting for colleagues to confirm it’s you',
  formatPending({
    colleagueCount,
    groupCount,
  }: Account['pendingConfirmations']) {
    const subjects = formatNameList([
      ...(colleagueCount > 0 ? [formatCount(colleagueCount, 'colleague')] : []),
      ...(groupCount > 0 ? [formatCount(groupCount, 'group')] : []),
    ]);
    const verb = colleagueCount + groupCount === 1 ? 'has' : 'have';
    return `${subjects} ${verb} been asked to confirm your new phone. Each chat returns once confirmed, without its earlier messages.`;
  },
};
