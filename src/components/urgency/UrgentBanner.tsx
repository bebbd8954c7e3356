import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { getLatestRevisionTimes } from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';
import { pressScales, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText, CompactTextScope, PressableScale } from '../../ui';
import { MessageCaseLabel } from '../caseLabels/MessageCaseLabel';
import { EntryGapNote } from '../gaps/EntryGapNote';
import { WarningNote } from '../message/WarningNote';
import { describeWriteTime } from '../message/writeTime';

const TONE_ICONS = { warning: Siren, danger: PhoneMissed };

interface UrgentBannerProps {
  message: MessageEntry;
  tone: keyof typeof TONE_ICONS;
  title: string;
  text: string;
  detail: string;
  /** Spans the screen with little padding, to leave its height to a timeline. */
  isCompact?: boolean;
  /** Shows the message. */
  onPress: () => void;
  /** The buttons. */
  children: ReactNode;
  testID: string;
}

export function UrgentBanner({
  message,
  tone,
  title,
  text,
  detail,
  isCompact = false,
  onPress,
  children,
  testID,
}: UrgentBannerProps) {
  const { text: color, tint } = useTheme().tones[tone];
  const { formatTime } = useDateFormatter();
  const Icon = TONE_ICONS[tone];
  return (
    <CompactTextScope>
      <View
        role="alert"
        style={[
          isCompact ? styles.compactBanner : styles.banner,
          { backgroundColor: tint },
        ]}
        testID={testID}
      >
        <PressableScale
          pressedScale={pressScales.card}
          onPress={onPress}
          style={[styles.message, isCompact && styles.compactMessage]}
        >
          <View style={styles.titleLine}>
            <Icon size={16} strokeWidth={2.4} color={color} />
            <AppText
              variant="secondary"
              weight="700"
              tone={tone}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          <MessageCaseLabel
            messageRef={message}
            variant="subtitle"
            numberOfLines={2}
          />
          <AppText
            variant={isCompact ? 'subtitle' : 'secondary'}
            weight="500"
            numberOfLines={4}
          >
            {text}
          </AppText>
          <WarningNote
            text={describeWriteTime(
              getLatestRevisionTimes(message),
              formatTime,
            )}
          />
          <EntryGapNote message={message} numberOfLines={2} />
        </PressableScale>
        <View style={styles.footer}>
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={2}
            style={styles.detail}
          >
            {detail}
          </AppText>
          <View style={[styles.footer, styles.actions]}>{children}</View>
        </View>
      </View>
    </CompactTextScope>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.notice,
  },
  message: { minHeight: sizes.touchTarget, gap: 2, paddingTop: 10 },
  compactBanner: { paddingStart: spacing.listMargin, paddingEnd: spacing.xs },
  compactMessage: { gap: 0, paddingTop: 6 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  actions: { maxWidth: '100%' },
  detail: { flex: 1, minWidth: 100 },
});
