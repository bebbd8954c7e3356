import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { NoticeEntry } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { AppText, Notice } from '../../ui';
import { describeNotice } from '../message/describeNotice';
import { usePayloadViews } from '../payloads/usePayloadViews';

/**
 * These indicate a possibly missing message, an action without effect or a key mismatch, so they are rendered as
 * warnings.
 */
const WARNING_KINDS: readonly NoticeEntry['notice']['kind'][] = [
  'key_mismatch',
  'messages_missed',
  'log_restored',
  'stale_reopening',
  'own_stale_conclusion',
];

export function SystemLine({ entry }: { entry: NoticeEntry }) {
  const { notice } = entry;
  const views = usePayloadViews();
  const text = useLiveQuery(
    session => describeNotice(entry, session, views),
    [entry, views],
  );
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
