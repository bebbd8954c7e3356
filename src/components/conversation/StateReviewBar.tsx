import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Notice, Sheet } from '../../ui';
import { GAP_ICON } from '../gaps/OutOfDateMark';
import { StateReview } from './StateReview';

/** Asks a manager whose request has had no response to review the conversation's settings and pinned messages. */
export function StateReviewBar({ conversationId }: { conversationId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const needsReview = useLiveQuery(
    ({ sharedState }) => sharedState.needsReview(conversationId),
    [conversationId],
  );
  if (isOpen && !needsReview) {
    setIsOpen(false);
  }
  return (
    <>
      {needsReview && (
        <Notice
          tone="warning"
          icon={GAP_ICON}
          text={t('gaps.review.prompt')}
          action={{
            label: t('gaps.review.action'),
            onPress: () => setIsOpen(true),
          }}
          style={styles.notice}
          testID="state-review-bar"
        />
      )}
      <Sheet
        isOpen={isOpen && needsReview}
        onClose={() => setIsOpen(false)}
        label={t('gaps.review.title')}
        title={t('gaps.review.title')}
      >
        <StateReview
          conversationId={conversationId}
          onCancel={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.sm } });
