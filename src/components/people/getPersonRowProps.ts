import { describeProfile, nameText } from '../../i18n/names';
import type { Person } from '../../services/groups/groupMembers';

export function getPersonRowProps({ userId, profile }: Person) {
  return {
    id: userId,
    name: profile?.fullName ?? nameText.unknownPerson,
    subtitle: profile && describeProfile(profile),
  };
}
