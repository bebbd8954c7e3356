import { t } from '../../i18n';
import type { OptionTally } from '../../services/features/polls/polls';

/** "2 doctors, 1 nurse" */
export function describeProfessionCounts({
  professionCounts,
}: OptionTally): string {
  return professionCounts
    .map(([profession, count]) =>
      t(`polls.professionCounts.${profession}`, { count }),
    )
    .join(t('lists.separator'));
}

/** "Bisoprolol: 3 votes (2 doctors, 1 nurse)" */
export function describeOptionTally(tally: OptionTally): string {
  return t('polls.optionTally', {
    option: tally.text,
    count: tally.voteCount,
    professionCounts: describeProfessionCounts(tally),
  });
}
