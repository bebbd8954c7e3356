import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getLatestRevisionTimes } from '../../services/messaging/model/messageContent';
import type { NoticeEntry } from '../../services/messaging/model/types';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  pressScales,
  useTheme,
} from '../../theme';
import { AppText, PressableScale } from '../../ui';
import { describeNotice } from '../message/describeNotice';
import { WarningNote } from '../message/WarningNote';
import { describeWriteTime } from '../message/writeTime';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { SystemLine } from './SystemLine';

interface CorrectionNoticeProps {
  entry: NoticeEntry;
  onShowMessage: (messageId: string) => void;
}

/** Shows the whole new text, because displaying it counts as reading the correction. A superseded one shows no text. */
export function CorrectionNotice({
  entry,
  onShowMessage,
}: CorrectionNoticeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { payloads } = useSession();
  const views = usePayloadViews();
  const { formatTime } = useDateFormatter();
  const { title, message } = useLiveQuery(
    session => ({
      title: describeNotice(entry.notice, session, views),
      message: session.timelineReader.findCorrectedMessage(entry),
    }),
    [entry, views],
  );
  if (!message) {
    return <SystemLine entry={entry} />;
  }
  return (
    <View style={styles.row}>
      <PressableScale
        accessibilityHint={t('corrections.showMessageHint')}
        pressedScale={pressScales.card}
        onPress={() => onShowMessage(message.messageId)}
        style={styles.card}
        testID="correction-notice"
      >
        <View style={styles.titleLine}>
          <View>
            <Pencil size={13} color={colors.accentText} />
          </View>
          <AppText variant="badge" tone="accent" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {payloads.getPrimaryText(message.content)}
        </AppText>
        <WarningNote
          text={describeWriteTime(getLatestRevisionTimes(message), formatTime)}
        />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { alignItems: 'center', paddingVertical: spacing.sm },
  card: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.notice,
    borderWidth: 1,
    borderColor: colors.accentRing,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
}));
