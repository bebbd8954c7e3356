import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { countUnsentMessages } from '../../services/messaging/outbox/countUnsentMessages';
import { createThemedStyles, pressScales, useTheme } from '../../theme';
import {
  AppText,
  CompactTextScope,
  PressableScale,
  useConfirmation,
} from '../../ui';

/** In the `replaced` phase, shows a bar above every screen. The bar then consumes the top safe-area inset. */
export function ReadOnlyFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isReplaced = useIsReadOnly();
  const contentInsets = useMemo(
    () => (isReplaced ? { ...insets, top: 0 } : insets),
    [insets, isReplaced],
  );

  return (
    <View style={styles.frame}>
      {isReplaced && (
        <View style={[styles.bar, { paddingTop: insets.top }]}>
          <CompactTextScope>
            <ReadOnlyButton />
          </CompactTextScope>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

function ReadOnlyButton() {
  const { sessionManager } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const unsentCount = useLiveQuery(
    ({ outbox }) => countUnsentMessages(outbox),
    [],
  );

  async function showExplanation() {
    const shouldWipe = await requestConfirmation({
      title: t('app.replacedTitle'),
      body: t('app.replacedBody'),
      confirmLabel: t('app.eraseData'),
      cancelLabel: t('app.keepReading'),
      icon: Smartphone,
      isDestructive: true,
    });
    if (shouldWipe) {
      await sessionManager.wipeDevice('signed_out');
    }
  }

  return (
    <PressableScale
      pressedScale={pressScales.card}
      onPress={showExplanation}
      style={styles.button}
    >
      <Smartphone size={20} color={colors.warningText} />
      <View style={styles.text}>
        <AppText variant="secondary" weight="700">
          {t('app.replacedTitle')}
        </AppText>
        <AppText variant="subtitle">{t('app.replacedBanner')}</AppText>
        {unsentCount > 0 && (
          <AppText variant="subtitle" weight="700">
            {t('app.neverSent', { count: unsentCount })}
          </AppText>
        )}
      </View>
      <ChevronRight size={18} color={colors.warningText} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { flex: 1, backgroundColor: colors.backgroundPrimary },
  bar: { backgroundColor: colors.warningTint },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listMargin,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
