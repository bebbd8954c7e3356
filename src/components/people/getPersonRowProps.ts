import { describeProfile } from '../../hooks/describeProfile';
import type { Person } from '../../services/features/groups/groupMembers';

export function getPersonRowProps({ userId, name, profile }: Person) {
  return {
    id: userId,
    name,
    subtitle: profile && describeProfile(profile),
  };
}
