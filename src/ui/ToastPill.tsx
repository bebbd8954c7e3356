import { View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  pressScales,
  useTheme,
  type StatusTone,
} from '../theme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { STATUS_ICONS } from './Notice';
import { PressableScale } from './PressableScale';
import { hideToasts, type ToastOptions, type ToastTone } from './showToast';
import { useAnnouncement } from './useAnnouncement';

const STATUS_TONES: Record<ToastTone, StatusTone> = {
  info: 'accent',
  success: 'success',
  warning: 'warning',
  error: 'danger',
};

export function ToastPill({ tone, text, title, icon, onPress }: ToastOptions) {
  const styles = useStyles();
  const statusTone = STATUS_TONES[tone];
  const toneColors = useTheme().tones[statusTone];
  useAnnouncement(title ? `${title}. ${text}` : text);

  const pill = (
    <View style={styles.pill}>
      <IconCircle
        icon={icon ?? STATUS_ICONS[statusTone]}
        size={30}
        iconSize={16}
        color={toneColors.text}
        backgroundColor={toneColors.tint}
      />
      <View style={styles.text}>
        {title ? (
          <AppText
            variant="secondary"
            weight="700"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        <AppText
          variant="secondary"
          weight="500"
          numberOfLines={3}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </View>
  );

  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={styles.container}>
      {onPress ? (
        <PressableScale
          pressedScale={pressScales.card}
          onPress={() => {
            hideToasts();
            onPress();
          }}
        >
          {pill}
        </PressableScale>
      ) : (
        pill
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  container: { maxWidth: '100%' },
  pill: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 7,
    paddingStart: spacing.sm,
    paddingEnd: 18,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.translucentBorder,
    backgroundColor: colors.backgroundElevated,
    boxShadow: shadows.toast,
  },
  text: { flexShrink: 1 },
}));
