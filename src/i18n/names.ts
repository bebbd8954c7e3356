import type { Profession, Profile } from '@wardline/protocol';
import type { NameDetail } from '../services/account/contacts/nameDetail';
import type { NameFormatter } from '../services/messaging/conversations/names';
import { presenceText } from './availability';

export const professionLabels: Readonly<Record<Profession, string>> = {
  doctor: 'Doctor',
  nurse: 'Nurse',
  pharmacist: 'Pharmacist',
  paramedic: 'Paramedic',
  student: 'Student',
  other: 'Other',
};

export const nameText = {
  you: 'You',
  notes: 'My notes',
  unknownPerson: 'Unknown colleague',
  untitledGroup: 'Group',
  unverifiedChat: 'Unverified chat',
  formerAccount: 'left Wardline',
  otherProfession: 'Health professional',
  accountCode: 'Wardline ID',
  formatAccountCode: (code: string) => `#${code}`,
  formatOwnAccountCode: (code: string) => `Wardline ID #${code}`,
};

function formatNameDetail(detail: NameDetail): string {
  switch (detail.kind) {
    case 'profession':
      return detail.value === 'other'
        ? nameText.otherProfession
        : professionLabels[detail.value];
    case 'specialisation':
    case 'organisation':
      return detail.value;
    case 'accountCode':
      return nameText.formatAccountCode(detail.value);
    case 'formerAccount':
      return nameText.formerAccount;
  }
}

export const nameFormatter: NameFormatter = {
  formatPersonName: (fullName = nameText.unknownPerson, detail) =>
    detail ? `${fullName} (${formatNameDetail(detail)})` : fullName,

  /** A chat whose chain failed before it named a peer or a title is an "Unverified chat". */
  formatChatTitle: ({ kind, title, fault }) =>
    kind === 'notes'
      ? nameText.notes
      : (title?.text ??
        (fault ? nameText.unverifiedChat : nameText.untitledGroup)),
};

/** "Doctor · Cardiology · St Anne’s Hospital", after "Signed out", "Left Wardline" or `statusText`. */
export function describeProfile(
  {
    profession,
    specialisation,
    organisation,
    departure,
  }: Pick<
    Profile,
    'departure' | 'profession' | 'specialisation' | 'organisation'
  >,
  statusText?: string,
): string {
  const professionLabel =
    profession === 'other'
      ? !specialisation && nameText.otherProfession
      : professionLabels[profession];
  return [
    departure ? presenceText.departures[departure].title : statusText,
    professionLabel,
    specialisation,
    organisation,
  ]
    .filter(Boolean)
    .join(' · ');
}
