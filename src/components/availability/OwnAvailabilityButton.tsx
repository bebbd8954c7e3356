import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  COMPACT_MAX_FONT_SCALE,
  sizes,
  spacing,
  tileColors,
  useTheme,
} from '../../theme';
import { AppText, PressableScale } from '../../ui';
import { AVAILABILITY_ICONS } from './availabilityIcons';
import { useAvailability } from './useAvailability';

/** The status under a title, which opens Availability. */
export function OwnAvailabilityButton() {
  const { colors } = useTheme();
  const navigation = useMainNavigation();
  const availability = useAvailability(useSession().userId);
  if (useIsReadOnly()) {
    return null;
  }
  const status = availability && AVAILABILITY_ICONS[availability.status];
  const Icon = status?.icon ?? CalendarClock;
  const text = availability?.statusText ?? t('chats.setAvailability');
  return (
    <PressableScale
      aria-label={availability ? t('chats.ownAvailability', { text }) : text}
      onPress={() => navigation.navigate('Availability')}
      style={styles.target}
      testID="own-availability"
    >
      <View style={styles.line}>
        <View>
          <Icon
            size={14}
            strokeWidth={2.5}
            color={status ? tileColors[status.iconColor] : colors.textSecondary}
          />
        </View>
        <AppText
          variant="subtitle"
          weight="600"
          tone={availability ? 'primary' : 'secondary'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
        <View>
          <ChevronDown size={14} color={colors.textSecondary} />
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The target extends over the title, so that it adds only the height of its line.
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    marginTop: -18,
    paddingTop: 18,
    paddingBottom: 6,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
