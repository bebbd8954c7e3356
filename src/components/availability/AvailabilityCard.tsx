import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSession } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AppText, Card, IconTile } from '../../ui';
import { AVAILABILITY_ICONS } from './availabilityIcons';
import { CoverAction } from './CoverAction';
import { useAvailability } from './useAvailability';

interface AvailabilityCardProps {
  userId: string;
  /** Starts the status with the user's name. */
  hasName?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A user's availability status and a link to their cover. Nothing is rendered when it is unset or has ended. */
export function AvailabilityCard({
  userId,
  hasName = false,
  style,
}: AvailabilityCardProps) {
  const ownUserId = useSession().userId;
  const availability = useAvailability(userId);
  if (!availability) {
    return null;
  }
  const { status, cover } = availability;
  const isOwnCover = cover?.userId === ownUserId;
  return (
    <Card role="status" style={[styles.card, style]} testID="availability-card">
      <IconTile
        icon={AVAILABILITY_ICONS[status].icon}
        color={AVAILABILITY_ICONS[status].iconColor}
      />
      <View style={styles.lines}>
        <AppText variant="secondary" weight="700">
          {hasName ? availability.namedStatusText : availability.statusText}
        </AppText>
        {availability.onCallText !== '' && (
          <AppText variant="secondary">{availability.onCallText}</AppText>
        )}
        {cover && (
          <AppText variant="secondary">{availability.coverText}</AppText>
        )}
        {cover && !isOwnCover && <CoverAction userId={cover.userId} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  lines: { flex: 1, justifyContent: 'center' },
});
