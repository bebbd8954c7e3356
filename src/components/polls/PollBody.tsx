import ChartBar from 'lucide-react-native/icons/chart-bar';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { tallyPoll, toggleVote } from '../../services/features/polls/polls';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  StatusPill,
  useConfirmation,
  useHaptics,
} from '../../ui';
import { SearchableText } from '../highlighting/SearchableText';
import { CardHeading } from '../message/CardHeading';
import { useIsActionQueued } from '../message/useIsActionQueued';
import type { BodyProps } from '../payloads/payloadView';
import { PollOption } from './PollOption';

export function PollBody({ message, accessibilityProps }: BodyProps<'poll'>) {
  const {
    conversationId,
    messageId,
    content: poll,
    votes,
    isPollClosed,
  } = message;
  const session = useSession();
  const { composer, userId } = session;
  const haptics = useHaptics();
  const requestConfirmation = useConfirmation();
  const canWrite = useCanWrite(conversationId);
  const isVoteQueued = useIsActionQueued(message, 'vote');
  const { voterCount, options } = tallyPoll(poll, votes);
  const instruction = poll.isMultipleChoice
    ? t('polls.chooseAny')
    : t('polls.chooseOne');

  async function closePoll(): Promise<void> {
    if (
      await requestConfirmation(
        t('polls.closeConfirmation', { returnObjects: true }),
      )
    ) {
      saveOrShowError(() =>
        composer.sendAction(conversationId, {
          kind: 'close_poll',
          targetMessageId: messageId,
        }),
      );
    }
  }

  return (
    <View style={styles.card} testID="poll-card">
      <CardHeading icon={ChartBar} label={t('polls.poll')}>
        <StatusPill label={isPollClosed ? t('polls.closed') : instruction} />
      </CardHeading>
      <View {...accessibilityProps}>
        <SearchableText variant="headline" text={poll.question} />
      </View>
      <View
        role={poll.isMultipleChoice ? 'group' : 'radiogroup'}
        aria-label={poll.question}
      >
        {options.map((tally, optionIndex) => (
          <PollOption
            key={optionIndex}
            tally={tally}
            voterCount={voterCount}
            role={poll.isMultipleChoice ? 'checkbox' : 'radio'}
            isChecked={!!votes?.[userId]?.optionIndexes.includes(optionIndex)}
            isDisabled={!canWrite || !!isPollClosed}
            onPress={() => {
              haptics.triggerFeedback('selection');
              saveOrShowError(() => toggleVote(session, message, optionIndex));
            }}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" tone="secondary">
          {isVoteQueued
            ? t('polls.voteQueued')
            : t('common.voterCount', { count: voterCount })}
        </AppText>
        {canWrite && composer.canApplyAction(message, 'close_poll') && (
          <Button
            variant="text"
            size="small"
            label={t('polls.close')}
            onPress={closePoll}
            style={styles.closeButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  closeButton: { marginEnd: -spacing.md, marginVertical: -6 },
});
