import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { composerText } from '../../i18n/conversation';
import { getPersonName } from '../../i18n/names';
import { spacing } from '../../theme';
import { Notice } from '../../ui';

/** Says why messages to `peerId` are waiting. */
export function RecipientNotice({ peerId }: { peerId: string }) {
  const name = useLiveQuery(
    session => getPersonName(session, peerId),
    [peerId],
  );
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        text={composerText.formatRecipientUnavailable(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.sm } });
