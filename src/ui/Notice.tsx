import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme, type StatusTone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { useIsTextLarge } from './CompactTextScope';
import type { IconComponent } from './iconComponent';
import { useControlColor } from './surface';
import { useAnnouncement } from './useAnnouncement';

export const STATUS_ICONS: Record<StatusTone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  text: string;
  title?: string;
  /** `danger` is announced as an alert. */
  tone?: StatusTone;
  icon?: IconComponent;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({
  text,
  title,
  tone = 'neutral',
  icon: Icon = STATUS_ICONS[tone],
  action,
  style,
  testID,
}: NoticeProps) {
  const toneColors = useTheme().tones[tone];
  const controlColor = useControlColor();
  const backgroundColor = tone === 'neutral' ? controlColor : toneColors.tint;
  const isTextLarge = useIsTextLarge();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? text : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        !isTextLarge && styles.inline,
        { backgroundColor },
        style,
      ]}
      testID={testID}
    >
      <Icon size={20} color={toneColors.text} />
      <View style={!isTextLarge && styles.content}>
        {title ? (
          <AppText variant="secondary" weight="700" style={styles.text}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Button
            variant="inverted"
            size="small"
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.notice,
  },
  inline: { flexDirection: 'row' },
  content: { flex: 1 },
  text: { lineHeight: 20 },
  action: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
});
