import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { t } from '../../i18n';
import type { DeliveryState } from '../../services/messaging/receipts/delivery';
import { createThemedStyles, useTheme } from '../../theme';
import { Avatar } from '../../ui';

const MARK_SIZE = 14;
const READER_SIZE = 15;

interface DeliveryMarkProps {
  state: DeliveryState;
  /** The `read` state shows this user's avatar. Without one it shows a double check. */
  reader?: { userId: string; name: string } | null;
}

/** States differ in shape, so that none depends on colour alone. */
export function DeliveryMark({ state, reader }: DeliveryMarkProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  function renderSymbol() {
    switch (state) {
      case 'queued':
        return <Clock size={READER_SIZE} color={colors.deliveryMark} />;
      case 'sent':
        return (
          <View style={styles.circle}>
            <Check size={8} strokeWidth={4} color={colors.deliveryMark} />
          </View>
        );
      case 'delivered':
        return (
          <View style={[styles.circle, styles.filledCircle]}>
            <Check size={8} strokeWidth={4} color={colors.backgroundPrimary} />
          </View>
        );
      case 'read':
        return reader ? (
          <Avatar id={reader.userId} name={reader.name} size={READER_SIZE} />
        ) : (
          <CheckCheck
            size={READER_SIZE}
            strokeWidth={2.5}
            color={colors.accentText}
          />
        );
      case 'failed':
      case 'not_delivered':
        return <CircleAlert size={MARK_SIZE} color={colors.dangerText} />;
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t(`delivery.states.${state}`)}
      style={styles.mark}
    >
      {renderSymbol()}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  mark: {
    width: READER_SIZE,
    height: READER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.3,
    borderColor: colors.deliveryMark,
  },
  filledCircle: { backgroundColor: colors.deliveryMark },
}));
