import type { Person } from '../../services/features/groups/groupMembers';
import { describeProfile } from './describeProfile';

export function getPersonRowProps({ userId, name, profile }: Person) {
  return {
    id: userId,
    name,
    subtitle: profile && describeProfile(profile),
  };
}
