import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Button, Card, Notice, Row, SectionLabel } from '../../ui';
import { listSettingRows } from './listSettingRows';
import { usePinnedPreviews } from './usePinnedPreviews';

interface StateReviewProps {
  conversationId: string;
  onCancel: () => void;
}

export function StateReview({ conversationId, onCancel }: StateReviewProps) {
  const { sharedState } = useSession();
  const pinnedPreviews = usePinnedPreviews(conversationId);
  const settingRows = useLiveQuery(
    session => listSettingRows(session, conversationId),
    [conversationId],
  );
  return (
    <>
      <AppText variant="secondary" tone="secondary" style={styles.section}>
        {t('gaps.review.body')}
      </AppText>
      <SectionLabel>{t('gaps.review.settings')}</SectionLabel>
      <Card>
        {settingRows.map(row => (
          <Row key={row.title} {...row} />
        ))}
      </Card>
      <SectionLabel>{t('gaps.review.pinnedMessages')}</SectionLabel>
      <Card isPadded style={styles.list}>
        {pinnedPreviews.map(({ messageId, preview }) => (
          <AppText key={messageId}>{preview}</AppText>
        ))}
        {pinnedPreviews.length === 0 && (
          <AppText tone="secondary">
            {t('gaps.review.noPinnedMessages')}
          </AppText>
        )}
      </Card>
      <View style={[styles.section, styles.list, styles.footer]}>
        {pinnedPreviews.some(
          ({ isOwn, isOutOfDate }) => isOutOfDate && !isOwn,
        ) && <Notice tone="warning" text={t('gaps.review.unconfirmedTexts')} />}
        <Button
          label={t('gaps.review.publish')}
          onPress={() =>
            saveOrShowError(() => sharedState.publishState(conversationId))
          }
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.formMargin },
  list: { gap: 10 },
  footer: { paddingTop: spacing.lg },
});
