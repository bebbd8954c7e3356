import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import {
  Button,
  Card,
  IconButton,
  Notice,
  Row,
  SectionLabel,
  StatusPill,
} from '../../ui';
import { useLibraryCounts } from './useTeachingCases';

interface LibraryLinkProps {
  conversationId: string;
}

function useOpenLibrary() {
  const navigation = useMainNavigation();
  return (conversationId: string) =>
    navigation.navigate('TeachingLibrary', { conversationId });
}

/** For the members of a group. */
export function LibraryCard({ conversationId }: LibraryLinkProps) {
  const openLibrary = useOpenLibrary();
  const { caseCount, reviewCount } = useLibraryCounts(conversationId);
  const isGroupMember = useLiveQuery(
    ({ conversations }) =>
      conversations.getConversation(conversationId).kind === 'group' &&
      conversations.isMember(conversationId),
    [conversationId],
  );
  return (
    isGroupMember && (
      <Card>
        <Row
          icon={GraduationCap}
          iconColor="indigo"
          title={t('teachingLibrary.title')}
          subtitle={t('teachingLibrary.caseCount', { count: caseCount })}
          trailing={
            reviewCount > 0 && (
              <StatusPill
                tone="warning"
                label={t('teachingLibrary.reviewCount', { count: reviewCount })}
              />
            )
          }
          onPress={() => openLibrary(conversationId)}
        />
      </Card>
    )
  );
}

export function LibraryButton({ conversationId }: LibraryLinkProps) {
  const openLibrary = useOpenLibrary();
  return (
    useLibraryCounts(conversationId).caseCount > 0 && (
      <IconButton
        icon={GraduationCap}
        label={t('teachingLibrary.title')}
        onPress={() => openLibrary(conversationId)}
      />
    )
  );
}

/** Shows an admin the proposals that await a decision. */
export function ProposalsBar({ conversationId }: LibraryLinkProps) {
  const openLibrary = useOpenLibrary();
  const { reviewCount } = useLibraryCounts(conversationId);
  return (
    reviewCount > 0 && (
      <Notice
        icon={GraduationCap}
        text={t('teachingLibrary.awaitingReview', { count: reviewCount })}
        action={{
          label: t('teachingLibrary.review'),
          onPress: () => openLibrary(conversationId),
        }}
        style={styles.notice}
      />
    )
  );
}

/** One row for each of the user's groups that has teaching cases. */
export function LibraryList() {
  const openLibrary = useOpenLibrary();
  const libraries = useLiveQuery(
    ({ conversations, names, teachingLibrary }) =>
      conversations.conversationIds.get().flatMap(conversationId => {
        const caseCount =
          conversations.getConversation(conversationId).kind === 'group'
            ? teachingLibrary
                .listEntries(conversationId)
                .filter(entry => entry.isAccepted).length
            : 0;
        return caseCount > 0
          ? {
              conversationId,
              caseCount,
              title: names.getConversationTitle(conversationId),
            }
          : [];
      }),
    [],
  );
  return (
    libraries.length > 0 && (
      <>
        <SectionLabel>{t('teachingLibrary.listLabel')}</SectionLabel>
        <Card>
          {libraries.map(({ conversationId, caseCount, title }) => (
            <Row
              key={conversationId}
              icon={GraduationCap}
              iconColor="indigo"
              title={title}
              value={t('teachingLibrary.caseCount', { count: caseCount })}
              onPress={() => openLibrary(conversationId)}
            />
          ))}
        </Card>
      </>
    )
  );
}

/** For the start of a group's history, where a new member finds no earlier message. */
export function EarlierCasesButton({ conversationId }: LibraryLinkProps) {
  const openLibrary = useOpenLibrary();
  const { caseCount } = useLibraryCounts(conversationId);
  return (
    caseCount > 0 && (
      <Button
        variant="secondary"
        size="medium"
        icon={GraduationCap}
        label={t('teachingLibrary.browse', { count: caseCount })}
        onPress={() => openLibrary(conversationId)}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.sm },
  button: { marginTop: spacing.md },
});
