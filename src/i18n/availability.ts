import type { AvailabilityStatus } from '@wardline/protocol';
import { formatCount, formatNameList, isolateName } from './common';

const statuses: Readonly<Record<AvailabilityStatus, string>> = {
  available: 'Available',
  busy: 'Busy',
  on_call: 'On call',
  off_duty: 'Off duty',
};

export const availabilityText = {
  statuses,
  title: 'Availability',
  notSet: 'Not set',
  explanation:
    'Your colleagues see this until it ends. So does anyone who finds you, if your profile is listed.',
  status: 'Status',
  until: 'Until',
  dayStepper: {
    label: 'Day',
    earlierLabel: 'One day earlier',
    laterLabel: 'One day later',
  },
  timeStepper: {
    label: 'Time',
    earlierLabel: 'Half an hour earlier',
    laterLabel: 'Half an hour later',
  },
  endInPast: 'Choose a time that hasn’t passed.',
  cover: 'Covering colleague',
  noCover: 'Nobody',
  searchColleagues: 'Search colleagues',
  noColleagues:
    'No colleagues found. Only people in your Contacts can cover for you.',
  moreColleagues: 'Search to find other colleagues.',
  clear: 'Clear availability',
  saved: 'Availability saved',
  cleared: 'Availability cleared',
  youAreCovering: 'You are covering.',
  coverRequestSent: 'Request sent. You can write once they accept.',
  discardConfirmation: {
    title: 'Discard your changes?',
    body: 'Colleagues won’t see them until you save.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  formatHours: (count: number) => formatCount(count, 'hour'),
  formatStatus: (status: AvailabilityStatus, until: string) =>
    `${statuses[status]} until ${until}`,
  formatAway: (name: string, status: AvailabilityStatus, until: string) =>
    `${isolateName(name)} is ${statuses[status].toLowerCase()} until ${until}`,
  formatCover: (name: string) => `${isolateName(name)} is covering.`,
  formatBlockedCover: (name: string) =>
    `You’ve blocked their cover, ${isolateName(name)}.`,
  formatCoverDuty: (name: string, until: string) =>
    `You’re covering for ${isolateName(name)} until ${until}.`,
  formatCoverDuties: (names: readonly string[]) =>
    `You’re covering for ${formatNameList(names, names.length)}.`,
  formatUnavailableCover: (name: string) =>
    `${isolateName(name)} can’t cover for you at the moment.`,
  chooseCover: 'Choose a cover',
};

export const presenceText = {
  departures: {
    signed_out: {
      title: 'Signed out',
      text: 'They don’t get your messages at the moment. Reach them another way.',
    },
    left: {
      title: 'Left Wardline',
      text: 'This account was deleted. Reach them another way.',
    },
  },
  pendingSignOut: {
    title: 'Your colleagues don’t know yet',
    text: 'You may still appear available or on call, and their messages won’t reach you. Go online with Wardline open, and it will tell them.',
  },
};
