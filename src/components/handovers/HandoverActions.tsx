import {
  handoverNoteSchema,
  MAX_HANDOVER_NOTE_LENGTH,
} from '@wardline/protocol/payloads/handovers';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { HandoverOutcome } from '../../services/features/handovers/handoverModel';
import type { HandoverBatch } from '../../services/features/handovers/handoverIndex';
import { canWriteInConversation } from '../../services/messaging/conversations/sendRestriction';
import { spacing } from '../../theme';
import { Button, ScreenFooter, Sheet, TextField } from '../../ui';
import { useNoteDraft } from '../tasks/useNoteDraft';

/** What the user can do with the handover. Renders nothing for a member who is neither of its parties. */
export function HandoverActions({ batch }: { batch: HandoverBatch }) {
  const [{ senderId, content }] = batch;
  const { handovers, receipts, timelines, userId } = useSession();
  const navigation = useMainNavigation();
  const draft = useNoteDraft('declineReason', batch[0]);
  const [isDeclining, setIsDeclining] = useState(draft.hasNote);
  const canClose = useLiveQuery(
    session =>
      batch.some(
        part =>
          canWriteInConversation(session, part.conversationId) &&
          session.composer.canApplyAction(part, 'close_handover'),
      ),
    [batch],
  );

  const isDraftObsolete = draft.hasNote && !!content.closure;
  const removeDraft = useEffectEvent(() => draft.setNote(''));
  useEffect(() => {
    if (isDraftObsolete) {
      removeDraft();
    }
  }, [isDraftObsolete]);

  function closeHandover(outcome: HandoverOutcome, note?: string): void {
    setIsDeclining(false);
    saveOrShowError(() => {
      handovers.closeHandover(batch, outcome, note);
      for (const part of batch.filter(({ isUnread }) => isUnread)) {
        receipts.markDisplayed(part, [timelines.getMessageIndex(part)]);
      }
    });
  }

  function renderButtons() {
    if (!canClose) {
      return (
        <Button
          variant="secondary"
          label={t('handovers.showTasks')}
          onPress={() => navigation.popTo('Tasks')}
          style={styles.button}
        />
      );
    }
    return senderId === userId ? (
      <Button
        variant="dangerSecondary"
        label={t('handovers.withdraw')}
        onPress={() => closeHandover('withdrawn')}
        style={styles.button}
      />
    ) : (
      <>
        <Button
          variant="secondary"
          label={t('handovers.decline')}
          onPress={() => setIsDeclining(true)}
          style={styles.button}
        />
        <Button
          label={t('handovers.accept')}
          onPress={() => closeHandover('accepted')}
          style={styles.button}
        />
      </>
    );
  }

  return (
    [senderId, content.recipientId].includes(userId) && (
      <ScreenFooter style={styles.buttons}>
        {renderButtons()}
        <Sheet
          isOpen={isDeclining && canClose}
          onClose={() => setIsDeclining(false)}
          label={t('handovers.declineTitle')}
          title={t('handovers.declineTitle')}
          isPadded
        >
          <TextField
            label={t('handovers.declineReason')}
            hint={t('handovers.form.noteHint', { count: batch.length })}
            characterLimit={MAX_HANDOVER_NOTE_LENGTH}
            error={draft.saveErrorText}
            value={draft.note}
            onChangeText={draft.setNote}
          />
          <Button
            variant="danger"
            label={t('handovers.decline')}
            isDisabled={!handoverNoteSchema.safeParse(draft.note).success}
            onPress={() => closeHandover('declined', draft.note)}
          />
        </Sheet>
      </ScreenFooter>
    )
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.cardMargin,
  },
  button: { flexGrow: 1 },
});
