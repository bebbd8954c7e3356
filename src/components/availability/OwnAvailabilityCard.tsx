import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Row } from '../../ui';
import { AVAILABILITY_ICONS } from './availabilityIcons';
import { useAvailability } from './useAvailability';

export function OwnAvailabilityCard() {
  const navigation = useMainNavigation();
  const availability = useAvailability(useSession().userId);
  const lines = [
    availability?.statusText ?? t('availability.notSet'),
    availability?.coverText,
  ];
  return (
    <Card style={styles.card}>
      <Row
        {...(availability
          ? AVAILABILITY_ICONS[availability.status]
          : { icon: CalendarClock, iconColor: 'teal' })}
        title={t('availability.title')}
        subtitle={lines.filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('Availability')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
