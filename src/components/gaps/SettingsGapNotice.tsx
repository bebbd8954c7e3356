import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { getMainTimeline } from '../../services/messaging/model/refs';
import { spacing } from '../../theme';
import { Notice } from '../../ui';
import { GAP_ICON } from './OutOfDateMark';
import { useIsStateOutOfDate } from './useIsStateOutOfDate';

export function SettingsGapNotice({
  conversationId,
}: {
  conversationId: string;
}) {
  return (
    useIsStateOutOfDate(getMainTimeline(conversationId)) && (
      <Notice
        tone="warning"
        icon={GAP_ICON}
        text={t('gaps.settingsOutOfDate')}
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.listMargin },
});
