import { StyleSheet } from 'react-native';
import { isAway } from '../../services/account/availability/availability';
import { radii, spacing } from '../../theme';
import { AvailabilityCard } from './AvailabilityCard';
import { useAvailability } from './useAvailability';

/** Shown above the composer while the recipient's availability is an away status. */
export function AvailabilityNotice({ userId }: { userId: string }) {
  const availability = useAvailability(userId);
  return (
    availability &&
    isAway(availability) && (
      <AvailabilityCard userId={userId} hasName style={styles.notice} />
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.sm,
    marginVertical: 6,
    borderRadius: radii.notice,
  },
});
