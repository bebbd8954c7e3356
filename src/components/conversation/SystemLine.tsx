import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type {
  GapNotice,
  NoticeEntry,
} from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { AppText, Notice } from '../../ui';
import { GAP_ICON } from '../gaps/OutOfDateMark';
import { describeNotice } from '../message/describeNotice';
import { usePayloadViews } from '../payloads/usePayloadViews';

const GAP_KINDS: Record<GapNotice['kind'] | 'thread_gap', true> = {
  entries_lost: true,
  key_missing: true,
  branch_adopted: true,
  log_restored: true,
  membership_gap: true,
  messages_missed: true,
  thread_gap: true,
};

/** These indicate an action without effect or a key mismatch. */
const WARNING_KINDS: readonly NoticeEntry['notice']['kind'][] = [
  'key_mismatch',
  'stale_reopening',
  'own_stale_conclusion',
  'admission_lost',
  'conversation_replaced',
];

export function SystemLine({ entry }: { entry: NoticeEntry }) {
  const { notice } = entry;
  const views = usePayloadViews();
  const text = useLiveQuery(
    session => describeNotice(entry, session, views),
    [entry, views],
  );
  if (notice.kind in GAP_KINDS) {
    return (
      <View style={styles.row} testID="gap-line">
        <Notice
          tone="warning"
          icon={GAP_ICON}
          title={text}
          text={t('gaps.consequence')}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {WARNING_KINDS.includes(notice.kind) ? (
        <Notice tone="warning" text={text} />
      ) : (
        <AppText variant="quote" tone="secondary" align="center">
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '80%', alignSelf: 'center', paddingVertical: spacing.sm },
});
