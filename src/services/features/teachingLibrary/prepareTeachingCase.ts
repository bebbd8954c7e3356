import type { TeachingCase } from '@wardline/protocol/payloads/teachingLibrary';
import { getLatestRevision } from '../../messaging/model/messageContent';
import type { CaseServices } from '../cases/caseServices';
import { prepareSecondOpinion } from '../cases/caseSharing';
import type { CaseRef } from '../cases/caseStore';
import { getCaseView } from '../cases/caseView';
import { scanEntries, type SummaryDependencies } from '../cases/summaryBase';

type PreparationServices = Parameters<typeof prepareSecondOpinion>[0] &
  SummaryDependencies &
  Pick<CaseServices, 'scheduler'>;

/** Differs after the case's details or conclusion have been corrected or replaced. */
export function getSourceVersion(
  { cases, timelineReader }: Pick<CaseServices, 'cases' | 'timelineReader'>,
  ref: CaseRef,
): string {
  const { conversationId } = ref;
  const record = cases.getCase(ref);
  return [record?.cardMessageIds[0], record?.conclusionMessageId]
    .map(messageId => {
      const message =
        messageId && timelineReader.getMessage({ conversationId, messageId });
      return message && `${messageId}/${getLatestRevision(message)}`;
    })
    .join();
}

/**
 * What the author reviews: the case without its patient reference, its conclusion and the totals of its polls.
 * Null when the case has no `case` message or no conclusion.
 */
export async function prepareTeachingCase(
  services: PreparationServices,
  ref: CaseRef,
) {
  const { conclusion, patientReference } = getCaseView(services, ref);
  const sourceVersion = getSourceVersion(services, ref);
  const copy = conclusion && (await prepareSecondOpinion(services, ref));
  if (!copy) {
    return null;
  }
  const { gaps, payloads } = services;
  const polls: TeachingCase['polls'] = [];
  let isOutOfDate = copy.isOutOfDate || gaps.isStateOutOfDate(ref);
  await services.scheduler.runInTimeSlices(
    scanEntries(
      services,
      ref,
      [0, services.timelines.getLength(ref)],
      entry => {
        const totals =
          entry.type === 'message' &&
          payloads.findStateSharing(entry.content)?.getTotals(entry);
        if (totals) {
          isOutOfDate ||= gaps.isEntryOutOfDate(entry);
          polls.push(totals);
        }
      },
    ),
  );
  return {
    ...copy,
    patientReference,
    conclusion: conclusion.text,
    polls,
    sourceVersion,
    isOutOfDate,
  };
}

export type TeachingCaseDraft = NonNullable<
  Awaited<ReturnType<typeof prepareTeachingCase>>
>;
