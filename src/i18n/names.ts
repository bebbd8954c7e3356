import type { Profession, Profile } from '@wardline/protocol';
import type { Session } from '../services/session';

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
  otherProfession: 'Health professional',
};

/** A deleted account, or a profile that has not loaded yet, has a placeholder name. */
export function getPersonName(
  { profiles }: Pick<Session, 'profiles'>,
  userId: string,
): string {
  return profiles.getProfile(userId)?.fullName ?? nameText.unknownPerson;
}

/** A chat whose chain failed before it named a peer or a title is an "Unverified chat". */
export function getChatTitle(
  session: Pick<Session, 'conversations' | 'profiles'>,
  conversationId: string,
): string {
  const { kind, peerId, title, fault } =
    session.conversations.getConversation(conversationId);
  if (kind === 'notes') {
    return nameText.notes;
  }
  if (peerId) {
    return getPersonName(session, peerId);
  }
  return (
    title?.text ?? (fault ? nameText.unverifiedChat : nameText.untitledGroup)
  );
}

/** "Doctor · Cardiology · St Anne’s Hospital" */
export function describeProfile({
  profession,
  specialisation,
  organisation,
}: Pick<Profile, 'profession' | 'specialisation' | 'organisation'>): string {
  const professionLabel =
    profession === 'other'
      ? !specialisation && nameText.otherProfession
      : professionLabels[profession];
  return [professionLabel, specialisation, organisation]
    .filter(Boolean)
    .join(' · ');
}
