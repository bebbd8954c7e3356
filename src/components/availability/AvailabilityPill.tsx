import type { AvailabilityStatus, Profile } from '@wardline/protocol';
import { StyleSheet, View } from 'react-native';
import { spacing, type StatusTone } from '../../theme';
import { AppText, StatusPill } from '../../ui';
import { AVAILABILITY_ICONS } from './availabilityIcons';
import { useAvailability } from './useAvailability';

const TONES = {
  available: 'success',
  busy: 'warning',
  on_call: 'accent',
  off_duty: 'neutral',
} as const satisfies Record<AvailabilityStatus, StatusTone>;

/** The status for a list row, with the on-call role and bleep. Nothing is rendered when it is unset or has ended. */
export function AvailabilityPill({ profile }: { profile: Profile }) {
  const availability = useAvailability(profile);
  if (!availability) {
    return null;
  }
  const { status, statusText, onCallText } = availability;
  return (
    <View style={styles.lines}>
      <StatusPill
        label={statusText}
        tone={TONES[status]}
        icon={AVAILABILITY_ICONS[status].icon}
        isMultiline
      />
      {onCallText !== '' && (
        <AppText variant="subtitle" align="left">
          {onCallText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'flex-start', gap: 2, paddingTop: spacing.xs },
});
