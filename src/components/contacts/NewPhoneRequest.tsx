import type { Contact } from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { AppText } from '../../ui';
import { useContactActions } from '../people/useContactActions';
import { useProfileName } from '../people/useProfileName';
import { CompareCodeButton } from '../safetyCode/CompareCodeButton';
import { NewPhoneCard } from './NewPhoneCard';
import { RequestButtons } from './RequestButtons';
import { RetryNotice } from './RetryNotice';

function RequestCard({ contact }: { contact: Contact }) {
  const { profile, claimedFullName, identityPublicKey } = contact;
  const name = useProfileName(profile);
  const actions = useContactActions(profile, name);
  return (
    <NewPhoneCard
      name={name}
      advice={t('reregistration.advice')}
      claimedFullName={claimedFullName}
    >
      {identityPublicKey === null ? (
        <AppText variant="secondary" tone="secondary">
          {t('reregistration.setupIncomplete')}
        </AppText>
      ) : (
        <CompareCodeButton
          userId={profile.userId}
          identityPublicKey={identityPublicKey}
        />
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
    </NewPhoneCard>
  );
}

/** Asks the user to confirm or reject a colleague who has registered again. Renders nothing for any other user. */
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
