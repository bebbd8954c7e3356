import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  pressScales,
  radii,
  spacing,
  type StatusTone,
  useTheme,
} from '../../theme';
import {
  AppText,
  IconButton,
  type IconComponent,
  PressableScale,
} from '../../ui';

interface NoticeCardProps {
  tone: StatusTone;
  icon: IconComponent;
  title: string;
  text: string;
  onPress: () => void;
  onDismiss?: () => void;
}

/** A compact notice that opens its subject. */
export function NoticeCard({
  tone,
  icon: Icon,
  title,
  text,
  onPress,
  onDismiss,
}: NoticeCardProps) {
  const toneColors = useTheme().tones[tone];
  return (
    <View
      style={[styles.card, { backgroundColor: toneColors.tint }]}
      testID="notice-card"
    >
      <View style={styles.fill}>
        <PressableScale
          role="button"
          pressedScale={pressScales.card}
          onPress={onPress}
          style={styles.target}
        >
          <Icon size={20} color={toneColors.text} />
          <View style={styles.fill}>
            <AppText variant="secondary" weight="700">
              {title}
            </AppText>
            <AppText variant="secondary">{text}</AppText>
          </View>
          {!onDismiss && <ChevronRight size={18} color={toneColors.text} />}
        </PressableScale>
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          iconSize={18}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.listMargin,
    marginVertical: spacing.xs,
    borderRadius: radii.notice,
  },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
  fill: { flex: 1 },
});
