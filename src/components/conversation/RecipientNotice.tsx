import { ScrollView } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme';
import { Notice } from '../../ui';
import { NewPhoneRequest } from '../contacts/NewPhoneRequest';

/** Shows why messages to `peerId` are queued, and asks the user to confirm the peer's new device if there is one. */
export function RecipientNotice({ peerId }: { peerId: string }) {
  const styles = useStyles();
  const { name, contactState } = useLiveQuery(
    session => ({
      name: session.names.getPersonName(peerId),
      contactState: session.contacts.getContact(peerId)?.state,
    }),
    [peerId],
  );
  return contactState === 'unconfirmed' ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.request}
      contentContainerStyle={styles.requestContent}
    >
      <NewPhoneRequest userId={peerId} />
    </ScrollView>
  ) : (
    <Notice
      tone="warning"
      text={
        contactState
          ? t('composer.recipientUnavailable', { name })
          : t('reregistration.rejectedPeer', { name })
      }
      style={styles.notice}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  request: {
    flexGrow: 0,
    maxHeight: '60%',
    backgroundColor: colors.backgroundGrouped,
  },
  requestContent: { paddingVertical: spacing.sm },
  notice: { margin: spacing.sm },
}));
