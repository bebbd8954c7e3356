import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { COMPACT_MAX_FONT_SCALE, spacing, useTheme } from '../../theme';
import { AppText, useAnnouncement } from '../../ui';

/** Most connections complete sooner than this, and a bar for each would only flicker. */
const CONNECTING_DELAY_MS = 2000;

const REJECTION_APPEARANCE = { Icon: TriangleAlert, tone: 'warning' } as const;
const STATUS_APPEARANCES = {
  storage_full: { Icon: HardDrive, tone: 'danger' },
  apply_failed: { Icon: TriangleAlert, tone: 'danger' },
  offline: { Icon: WifiOff, tone: 'neutral' },
  connecting: { Icon: RefreshCw, tone: 'neutral' },
  unauthenticated: REJECTION_APPEARANCE,
  account_suspended: REJECTION_APPEARANCE,
  unsupported_version: REJECTION_APPEARANCE,
} as const;

export function ConnectionStatus() {
  const { tones } = useTheme();
  const status = useLiveQuery(
    ({ connection, logSync }) =>
      logSync.findApplyFailure() ?? connection.getStatus(),
    [],
  );
  const isAlert = status === 'storage_full' || status === 'apply_failed';
  useAnnouncement(isAlert ? t(`chats.connectionStatus.${status}`) : undefined);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  // A replaced device never reconnects, and the app shell explains why.
  const isReplaced = useIsReadOnly();
  const isConnected = status === 'connected';

  useEffect(() => {
    if (isConnected) {
      return undefined;
    }
    const timer = setTimeout(
      () => setHasDelayElapsed(true),
      CONNECTING_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isConnected]);

  if (
    isConnected ||
    isReplaced ||
    (status === 'connecting' && !hasDelayElapsed)
  ) {
    return null;
  }
  const { Icon, tone } = STATUS_APPEARANCES[status];
  const { text: color, tint } = tones[tone];
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert ? undefined : 'polite'}
      style={[styles.bar, { backgroundColor: tint }]}
    >
      <View>
        <Icon size={14} color={color} />
      </View>
      <AppText
        variant="caption"
        weight="600"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.text, { color }]}
      >
        {t(`chats.connectionStatus.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.listMargin,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
});
