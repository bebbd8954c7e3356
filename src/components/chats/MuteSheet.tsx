import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { StyleSheet } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { MUTED_INDEFINITELY } from '../../services/messaging/conversationList/chatList';
import { spacing } from '../../theme';
import { ActionSheet, AppText } from '../../ui';

const MUTE_OPTIONS = [
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'shift', durationMs: 8 * HOUR_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'week', durationMs: 7 * DAY_MS },
  { name: 'indefinite', durationMs: Infinity },
] as const;

interface MuteSheetProps {
  conversationId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function MuteSheet({ conversationId, ...sheetProps }: MuteSheetProps) {
  const { chatList, serverClock } = useSession();
  return (
    <ActionSheet
      {...sheetProps}
      label={t('mute.sheetTitle')}
      title={t('mute.sheetTitle')}
      header={
        <AppText
          variant="secondary"
          tone="secondary"
          align="center"
          style={styles.explanation}
        >
          {t('mute.explanation')}
        </AppText>
      }
      actions={MUTE_OPTIONS.map(({ name, durationMs }) => ({
        label: t(`mute.durations.${name}`),
        onPress: () =>
          saveOrShowError(() =>
            chatList.setMutedUntil(
              conversationId,
              Math.min(
                MUTED_INDEFINITELY,
                serverClock.getEstimateMs() + durationMs,
              ),
            ),
          ),
      }))}
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.formMargin },
});
