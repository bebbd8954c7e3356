import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import {
  Card,
  Chip,
  ChipRow,
  IconButton,
  Notice,
  Row,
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

/** One chip for each of the user's groups that has teaching cases. */
export function LibraryChips() {
  const openLibrary = useOpenLibrary();
  const libraries = useLiveQuery(
    ({ conversations, names, teachingLibrary }) =>
      conversations.conversationIds
        .get()
        .filter(
          conversationId =>
            conversations.getConversation(conversationId).kind === 'group' &&
            teachingLibrary.listEntries(conversationId).length > 0,
        )
        .map(conversationId => ({
          conversationId,
          chatTitle: names.getConversationTitle(conversationId),
        })),
    [],
  );
  return (
    libraries.length > 0 && (
      <ChipRow label={t('teachingLibrary.listLabel')} role="group">
        {libraries.map(({ conversationId, chatTitle }) => (
          <Chip
            key={conversationId}
            icon={GraduationCap}
            label={t('teachingLibrary.chipLabel', { chatTitle })}
            onPress={() => openLibrary(conversationId)}
          />
        ))}
      </ChipRow>
    )
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.sm } });
