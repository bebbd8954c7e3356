import type { Contact } from '@wardline/protocol';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';
import { useContactActions } from '../../hooks/useContactActions';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { reregistrationText } from '../../i18n/contacts';
import { spacing } from '../../theme';
import { AppText, Card, IconTile } from '../../ui';
import { RequestButtons } from './RequestButtons';
import { RetryNotice } from './RetryNotice';

function RequestCard({ contact }: { contact: Contact }) {
  const { profile, claimedFullName, identityPublicKey } = contact;
  const actions = useContactActions(profile);
  const title = reregistrationText.formatTitle(profile.fullName);
  return (
    <Card isPadded role="group" aria-label={title} style={styles.card}>
      <View style={styles.titleLine}>
        <IconTile icon={ShieldAlert} color="amber" />
        <AppText
          variant="rowTitle"
          weight="700"
          align="left"
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText variant="secondary">{reregistrationText.advice}</AppText>
      {claimedFullName !== null && (
        <View>
          <AppText variant="subtitle" tone="secondary">
            {reregistrationText.claimedName}
          </AppText>
          <AppText variant="listTitle" align="left">
            {claimedFullName}
          </AppText>
        </View>
      )}
      {identityPublicKey === null && (
        <AppText variant="secondary" tone="secondary">
          {reregistrationText.setupIncomplete}
        </AppText>
      )}
      <RequestButtons
        choices={identityPublicKey ? ['reject', 'confirm'] : ['reject']}
        actions={actions}
      />
      <RetryNotice
        error={actions.error}
        onRetry={actions.retryAction}
        hasMargin={false}
      />
    </Card>
  );
}

/** Asks the user to confirm or reject a colleague who has registered again. Renders nothing for anyone else. */
export function NewPhoneRequest({ userId }: { userId: string }) {
  const contact = useLiveQuery(
    ({ contacts }) => contacts.getContact(userId),
    [userId],
  );
  // The key discards a failed confirmation of an earlier identity key, which a retry would submit again.
  return contact?.state === 'unconfirmed' ? (
    <RequestCard key={contact.identityPublicKey} contact={contact} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { gap: 10, marginVertical: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
