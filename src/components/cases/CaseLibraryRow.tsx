import { memo } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { createThemedStyles } from '../../theme';
import { AppText, Pressable } from '../../ui';
import { formatPreviewLine } from '../payloads/messagePreview';
import { CaseStatusPill } from './CaseStatusPill';
import { CaseTags } from './CaseTags';
import { ThreadBadges } from './ThreadBadges';
import { useCaseUnreadCounts, useCaseView } from './useCaseView';

export const CaseLibraryRow = memo(function CaseLibraryRow({
  startOfTodayMs,
  ...caseRef
}: CaseRef & { startOfTodayMs: number }) {
  const { conversationId } = caseRef;
  const styles = useStyles();
  const navigation = useMainNavigation();
  const dateFormatter = useDateFormatter();
  const { status, title, caseMessage, conclusion, lastActivityAt } =
    useCaseView(caseRef);
  const counts = useCaseUnreadCounts(caseRef);
  const chatTitle = useLiveQuery(
    session => session.names.getConversationTitle(conversationId),
    [conversationId],
  );
  const details = caseMessage?.content.details;
  const summary = conclusion?.text || details?.question || details?.situation;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Conversation', caseRef)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      testID="case-library-row"
    >
      <View style={styles.line}>
        <AppText variant="chatTitle" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        <ThreadBadges {...counts} />
      </View>
      <AppText
        variant="subtitle"
        weight="600"
        tone="secondary"
        numberOfLines={1}
      >
        {[
          caseMessage?.content.isSecondOpinion && t('cases.secondOpinion'),
          details?.patientReference,
          chatTitle,
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      {summary ? (
        <AppText variant="secondary" numberOfLines={2}>
          {formatPreviewLine(summary)}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <CaseStatusPill status={status} />
        <View style={styles.fill}>
          <CaseTags tags={details?.tags} numberOfLines={1} />
        </View>
        <AppText variant="caption" tone="secondary">
          {dateFormatter.formatListTime(lastActivityAt, startOfTodayMs)}
        </AppText>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: 6,
    marginHorizontal: spacing.listMargin,
    marginVertical: spacing.xs,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundGrouped,
  },
  pressed: { backgroundColor: colors.controlFill },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
