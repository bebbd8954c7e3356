import type { TeachingCase } from '@wardline/protocol/payloads/teachingLibrary';
import type { CaseServices } from '../cases/caseServices';
import { prepareSecondOpinion } from '../cases/caseSharing';
import type { CaseRef } from '../cases/caseStore';
import { getCaseView } from '../cases/caseView';
import { scanEntries, type SummaryDependencies } from '../cases/summaryBase';
import { tallyPoll } from '../polls/polls';

type PreparationServices = Parameters<typeof prepareSecondOpinion>[0] &
  SummaryDependencies &
  Pick<CaseServices, 'scheduler'>;

/**
 * What the author reviews: the case without its patient reference, its conclusion and the totals of its polls.
 * Null when the case has no `case` message or no conclusion.
 */
export async function prepareTeachingCase(
  services: PreparationServices,
  ref: CaseRef,
) {
  const { conclusion, patientReference } = getCaseView(services, ref);
  const copy = conclusion && (await prepareSecondOpinion(services, ref));
  if (!copy) {
    return null;
  }
  const { gaps } = services;
  const polls: TeachingCase['polls'] = [];
  let isOutOfDate = copy.isOutOfDate || gaps.isStateOutOfDate(ref);
  await services.scheduler.runInTimeSlices(
    scanEntries(
      services,
      ref,
      [0, services.timelines.getLength(ref)],
      entry => {
        if (entry.type === 'message' && entry.content.kind === 'poll') {
          isOutOfDate ||= gaps.isEntryOutOfDate(entry);
          polls.push({
            question: entry.content.question,
            ...tallyPoll(entry.content, entry.votes),
          });
        }
      },
    ),
  );
  return {
    ...copy,
    patientReference,
    conclusion: conclusion.text,
    polls,
    isOutOfDate,
  };
}

export type TeachingCaseDraft = NonNullable<
  Awaited<ReturnType<typeof prepareTeachingCase>>
>;
