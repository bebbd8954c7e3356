import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  comparePeople,
  getPerson,
} from '../../services/features/groups/groupMembers';
import type { MessageEntry } from '../../services/messaging/model/types';
import { sizes, spacing } from '../../theme';
import { AppText } from '../../ui';
import { RecipientSections } from '../people/RecipientSections';
import { CallButton } from './CallButton';
import { SendToCoverButton } from './SendToCoverButton';
import { useAlertProgress } from './useAlertProgress';

/** Recipients that need a call are sorted first. */
const SECTION_ORDER = [
  'not_alerted',
  'paged',
  'waiting',
  'acknowledged',
] as const;

export function AcknowledgementList({ message }: { message: MessageEntry }) {
  const describeProgress = useAlertProgress();
  const recipients = useLiveQuery(
    session =>
      session.urgency
        .listAcknowledgements(message)
        .map(recipient => ({
          ...getPerson(session, recipient.userId),
          ...recipient,
        }))
        .sort(comparePeople),
    [message],
  );

  return (
    <RecipientSections
      recipients={recipients}
      sectionOrder={SECTION_ORDER}
      formatSection={(state, recipientCount) =>
        t(`urgency.acknowledgements.sections.${state}`, { recipientCount })
      }
      getRowProps={({ userId, state, acknowledgedAt }) => ({
        action: acknowledgedAt === null && <CallButton userId={userId} />,
        testID: `recipient-${state}`,
      })}
      renderDetails={recipient => {
        const progress = describeProgress(recipient);
        return (
          <View style={styles.details}>
            {progress ? (
              <AppText variant="subtitle" tone="secondary">
                {progress}
              </AppText>
            ) : null}
            {recipient.acknowledgedAt === null && (
              <SendToCoverButton message={message} userId={recipient.userId} />
            )}
          </View>
        );
      }}
      searchLabel={t('urgency.acknowledgements.search')}
    />
  );
}

const styles = StyleSheet.create({
  // Aligned with the name, after the avatar.
  details: {
    alignItems: 'flex-start',
    paddingStart: spacing.listMargin + sizes.touchTarget + spacing.md,
    paddingEnd: spacing.listMargin,
  },
});
