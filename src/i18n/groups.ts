import {
  MAX_GROUP_MEMBER_COUNT,
  MAX_GROUP_TITLE_LENGTH,
} from '@wardline/protocol';
import { formatCount, formatNameList, isolateName } from './common';

export const groupText = {
  newGroup: 'New group',
  chooseMembersStep: 'Step 1 of 2: choose members',
  nameStep: 'Step 2 of 2: name the group',
  name: 'Group name',
  namePlaceholder: 'For example, Ward 7',
  nameHint: 'Only members can see the name. It’s encrypted like your messages.',
  nameErrors: {
    empty: 'Enter a name for the group.',
    too_long: `Use at most ${MAX_GROUP_TITLE_LENGTH} characters.`,
  },
  create: 'Create group',
  discardConfirmation: {
    title: 'Discard this group?',
    body: 'The name and the people you chose won’t be kept.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  formatNext: (count: number) => (count > 0 ? `Next (${count})` : 'Next'),

  formatRename: (title: string) => `Rename ${title}`,
  discardNameConfirmation: {
    title: 'Discard the new name?',
    body: 'The group keeps its current name.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  capacityExplanation: `A group holds up to ${MAX_GROUP_MEMBER_COUNT} members.`,

  close: 'Close group',
  closed: 'Closed',
  closeConfirmation: {
    title: 'Close this group?',
    body: 'Nobody will be able to send messages or be added. Everyone keeps the history. This can’t be undone.',
    confirmLabel: 'Close group',
  },
  closeSuccess: 'Group closed',
  leave: 'Leave group',
  formatLeaveConfirmation: (successorName: string | null) => ({
    title: 'Leave this group?',
    body: `You won’t get new messages. The history stays on this phone.${successorName ? ` You’re the only admin, so ${successorName} will become one.` : ''}`,
    confirmLabel: 'Leave group',
  }),
  leaveSuccess: 'You left the group',
  sharedGroups: 'Groups in common',
};

export const memberText = {
  title: 'Members',
  search: 'Search members',
  seeAll: 'See all members',
  sheetLabel: 'Member actions',
  statuses: { admin: 'Admin', suspended: 'Inactive' },
  suspendedExplanation:
    'Gets no messages until an admin confirms their new phone.',
  viewProfile: 'View profile',
  formatOwnName: (name: string) => `${isolateName(name)} (you)`,
  noMatchTitle: 'Nobody matches',
  noMatchBody: 'Try a name, profession, specialisation or organisation.',

  add: 'Add members',
  formatAdd: (count: number) =>
    count > 0 ? `Add ${formatCount(count, 'member')}` : 'Add',
  formatAddSuccess: (count: number) => `${formatCount(count, 'member')} added`,
  formatNotAdded: (names: readonly string[]) =>
    `${formatNameList(names, names.length)} couldn’t be added and won’t get this group’s messages`,
  nobodyToAddTitle: 'No colleagues to add',
  nobodyToAddBody:
    'You can add people you’re connected to. Find others in Contacts.',
  selectedPeople: 'Selected people',
  formatDeselect: (name: string) => `Deselect ${name}`,
  formatSelectAll: (count: number) => `Select all ${count}`,

  promote: 'Make admin',
  formatPromoteConfirmation: (name: string) => ({
    title: `Make ${name} an admin?`,
    body: 'Admins can add and remove anyone, rename the group and close it.',
    confirmLabel: 'Make admin',
  }),
  formatPromoteSuccess: (name: string) =>
    `${isolateName(name)} is now an admin`,

  remove: 'Remove members',
  removeOne: 'Remove from group',
  formatRemove: (count: number) =>
    count > 0 ? `Remove ${formatCount(count, 'member')}` : 'Remove',
  formatRemoveConfirmation: (names: readonly string[]) => ({
    title: `Remove ${formatNameList(names)}?`,
    body: 'They won’t be able to read new messages. What they already received stays on their phone.',
    confirmLabel: 'Remove',
  }),
  formatRemoveSuccess: (count: number) =>
    `${formatCount(count, 'member')} removed`,
  nobodyToRemoveTitle: 'Nobody else is in this group',
};

export const approvalText = {
  formatAdvice: (groupTitles: readonly string[]) =>
    `They’re waiting to rejoin ${formatNameList(groupTitles.map(title => `“${title}”`))}. A number can be stolen or reassigned, so check it’s really them by another route, such as in person or through the switchboard.`,
  formatWaiting: (names: readonly string[]) =>
    `${formatNameList(names, 2)} ${names.length === 1 ? 'is' : 'are'} waiting to rejoin on a new phone.`,
  review: 'Review',
};
