import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { StyleSheet } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { muteText } from '../../i18n/chatInfo';
import { MUTED_INDEFINITELY } from '../../services/messaging/conversationList/chatList';
import { spacing } from '../../theme';
import { ActionSheet, AppText } from '../../ui';

const MUTE_OPTIONS = [
  { label: muteText.durations.hour, durationMs: HOUR_MS },
  { label: muteText.durations.shift, durationMs: 8 * HOUR_MS },
  { label: muteText.durations.day, durationMs: DAY_MS },
  { label: muteText.durations.week, durationMs: 7 * DAY_MS },
  { label: muteText.durations.indefinite, durationMs: Infinity },
];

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
      label={muteText.sheetTitle}
      title={muteText.sheetTitle}
      header={
        <AppText
          variant="secondary"
          tone="secondary"
          align="center"
          style={styles.explanation}
        >
          {muteText.explanation}
        </AppText>
      }
      actions={MUTE_OPTIONS.map(({ label, durationMs }) => ({
        label,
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
